import { Platform, Pressable } from 'react-native';

/** react-native-web activates only the role `button` with the space bar; switches, radios and tabs need it too. */
function clickOnSpace(event) {
  if (event.key !== ' ' || event.currentTarget.tagName === 'BUTTON') return;
  event.preventDefault();
  event.currentTarget.click();
}

/** A Pressable with pressed, hover and disabled states. global.css draws the keyboard focus ring. */
export function Touchable({ className = '', disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onKeyDown={Platform.OS === 'web' ? clickOnSpace : undefined}
      className={`active:opacity-70 web:select-none web:transition ${disabled ? 'opacity-50' : 'web:hover:brightness-[var(--hover-brightness)]'} ${className}`}
      {...props}
    />
  );
}
