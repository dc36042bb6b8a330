import defaultLogoUrl from '../../../mobile/assets/icon.png';
import { client } from '../api/client';
import { useInstitute } from '../api/institute';

export function InstituteLogo() {
  const { logoUrl } = useInstitute();
  // The version parameter makes the browser load a replaced logo.
  const source = logoUrl
    ? client.getUri({ url: '/institute/logo', params: { version: logoUrl } })
    : defaultLogoUrl;
  return <img className="logo" src={source} alt="" />;
}
