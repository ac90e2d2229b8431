import { Pressable } from 'react-native';

/** A Pressable with pressed, hover and disabled states. global.css draws the keyboard focus ring. */
export function Touchable({ className = '', disabled = false, ...props }) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      className={`active:opacity-70 web:select-none web:transition-opacity ${disabled ? 'opacity-50' : 'web:hover:opacity-85'} ${className}`}
      {...props}
    />
  );
}
