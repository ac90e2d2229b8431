import { View } from 'react-native';

/** A rounded surface. The caller sets its padding. */
export function Card({ className = '', ...props }) {
  return <View className={`rounded-2xl bg-card ${className}`} {...props} />;
}
