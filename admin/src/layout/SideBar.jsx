import { useState } from 'react';
import { IoClose, IoLogOutOutline, IoMenu } from 'react-icons/io5';
import { NavLink } from 'react-router';
import { signOut, useCurrentUser } from '../api/auth';
import { useInstitute } from '../api/institute';
import { IconButton } from '../components/Button';
import { InstituteLogo } from '../components/InstituteLogo';
import { navigationGroups } from './navigationGroups';

export function SideBar() {
  const institute = useInstitute();
  const user = useCurrentUser();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <header className="side-bar">
      <div className="side-bar-brand">
        <InstituteLogo />
        <strong>{institute.name}</strong>
        <IconButton
          label="Menu"
          icon={isMenuOpen ? IoClose : IoMenu}
          aria-expanded={isMenuOpen}
          aria-controls="site-menu"
          onClick={() => setIsMenuOpen(!isMenuOpen)}
        />
      </div>
      <div id="site-menu" className="side-bar-menu" data-open={isMenuOpen}>
        <nav aria-label="Main">
          {navigationGroups.map(({ title, links }) => (
            <div key={title} role="group" aria-label={title}>
              <p aria-hidden>{title}</p>
              {links.map(({ to, label, icon: Icon }) => (
                <NavLink key={to} to={to} onClick={() => setIsMenuOpen(false)}>
                  <Icon aria-hidden />
                  {label}
                </NavLink>
              ))}
            </div>
          ))}
        </nav>
        <div className="side-bar-account">
          <span>{user?.name}</span>
          <IconButton label="Sign out" icon={IoLogOutOutline} onClick={signOut} />
        </div>
      </div>
    </header>
  );
}
