import { client } from '../api/client';

/** Opens `path` of the web app in a new tab. Without `children`, it shows the address. */
export function AppLink({ path = '', children }) {
  const { href } = new URL(`/app/${path}`, client.defaults.baseURL);
  return (
    <a href={href} target="_blank" rel="noreferrer">
      {children ?? href}
    </a>
  );
}
