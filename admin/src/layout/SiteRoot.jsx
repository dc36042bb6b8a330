import { useEffect, useRef, useState } from 'react';
import { Outlet, ScrollRestoration, useLocation } from 'react-router';
import { useInstituteQuery } from '../api/institute';
import { useSessionStore } from '../api/sessionStore';
import { QueryState } from '../components/QueryState';
import '../css/layout.css';
import { NextSetupStep } from '../pages/overview/NextSetupStep';
import { SignInPage } from '../pages/signIn/SignInPage';
import { SideBar } from './SideBar';

function SignedInLayout() {
  const { pathname, state } = useLocation();
  const mainRef = useRef(null);
  const previousPathnameRef = useRef(pathname);
  const [hasStartedSetup, setHasStartedSetup] = useState(false);
  if (state?.startsSetup && !hasStartedSetup) setHasStartedSetup(true);

  // After a navigation, keyboard and screen reader users continue from the new page's content.
  useEffect(() => {
    if (previousPathnameRef.current !== pathname) mainRef.current.focus({ preventScroll: true });
    previousPathnameRef.current = pathname;
  }, [pathname]);

  return (
    <div className="site">
      <a className="skip-link" href="#content">
        Skip to content
      </a>
      <SideBar />
      <main id="content" key={pathname} ref={mainRef} tabIndex={-1}>
        {hasStartedSetup && <NextSetupStep />}
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}

/** Sign-in replaces the requested page without changing the address, so a link survives it. */
export function SiteRoot() {
  const isSignedIn = useSessionStore((state) => state.token !== null);
  return (
    <QueryState query={useInstituteQuery()}>
      {() => (isSignedIn ? <SignedInLayout /> : <SignInPage />)}
    </QueryState>
  );
}
