import { Text as NativeText } from 'react-native';

import { useLayoutDirection } from '~/contexts/direction-context';
import { useStartAlignment } from '~/hooks/use-start-alignment';
import { markMixedText } from '~/utils/bidi';

const VARIANT_CLASSES = {
  display: 'text-[24px] leading-[30px] font-bold',
  title: 'text-[18px] leading-[23px] font-bold',
  heading: 'text-[16px] leading-[21px] font-bold',
  body: 'text-[16px] leading-[22px]',
  label: 'text-[14px] leading-[19px] font-semibold',
  callout: 'text-[14px] leading-[20px]',
  caption: 'text-[13px] leading-[18px]',
  small: 'text-[12px] leading-[16px]',
  overline: 'text-[12px] leading-[16px] font-semibold uppercase tracking-[0.5px]',
};

const TONE_CLASSES = {
  default: 'text-default',
  muted: 'text-muted',
  accent: 'text-accent',
  receiving: 'text-receiving',
  warning: 'text-warning',
  danger: 'text-danger',
  onFill: 'text-on-fill',
  onWarning: 'text-on-warning',
};

/** Letter spacing breaks the joins of Arabic script. */
const LETTER_SPACING_CLASSES = /tracking-\S+/g;

/** Text in one of the theme's sizes (`variant`) and colours (`tone`). */
export function Text({ variant = 'body', tone = 'default', className = '', children, ...props }) {
  const alignment = useStartAlignment(className);
  const isRightToLeft = useLayoutDirection() === 'rtl';
  const classes = `${VARIANT_CLASSES[variant]} ${TONE_CLASSES[tone]} ${alignment} ${className}`;

  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={isRightToLeft ? classes.replace(LETTER_SPACING_CLASSES, '') : classes}
      {...props}
    >
      {isRightToLeft && typeof children === 'string' ? markMixedText(children) : children}
    </NativeText>
  );
}
