import { Image } from 'react-native';
import frontbenchLogo from '../../assets/favicon.png';
import { resolveServerUrl } from '../api/client';
import { useInstitute } from '../api/institute';

export default function InstituteLogo({ size }) {
  const { logoUrl } = useInstitute();
  // The query string changes with the logo, which bypasses the image cache.
  const source = logoUrl
    ? { uri: resolveServerUrl(`/institute/logo?file=${logoUrl}`) }
    : frontbenchLogo;
  return (
    <Image
      aria-hidden
      source={source}
      resizeMode="contain"
      style={{ width: size, height: size, borderRadius: size / 4 }}
    />
  );
}
