import { Image } from 'react-native';

export function Logo({ size = 96 }: { size?: number }) {
  return (
    <Image
      aria-hidden
      source={require('@/assets/splash.png')}
      style={{ width: size, height: size, alignSelf: 'center' }}
    />
  );
}
