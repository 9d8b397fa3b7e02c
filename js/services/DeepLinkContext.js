import {createContext, useContext, useEffect, useEffectEvent, useMemo, useState} from 'react';
import {parseDeepLink} from '../domain/parseDeepLink';
import {useServices} from './ServicesContext';

const DeepLinkContext = createContext(null);

/** Keeps the last incoming link until a screen handles it, so that it survives the launch and a sign-in. */
export function DeepLinkProvider({children}) {
  const {links} = useServices();
  const [link, setLink] = useState(null);
  useEffect(() => links.subscribe((url) => setLink(parseDeepLink(url))), [links]);
  const value = useMemo(() => ({link, setLink}), [link]);
  return <DeepLinkContext value={value}>{children}</DeepLinkContext>;
}

/** Calls `onLink` once with the value of each incoming link of `kind`. See `parseDeepLink`. */
export function useDeepLink(kind, onLink) {
  const {link, setLink} = useContext(DeepLinkContext);
  const handleLink = useEffectEvent(onLink);
  useEffect(() => {
    if (link?.kind === kind) {
      setLink(null);
      handleLink(link.value);
    }
  }, [kind, link, setLink]);
}
