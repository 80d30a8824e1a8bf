import { Image } from 'expo-image';
import { useMemo } from 'react';
import { useServices } from '../../device/ServicesContext';
import { useSession } from '../../store/SessionProvider';

/** Shows a photo from the API, which serves it only to a token that is entitled to it. */
export function Photo({ url, label = '', ...props }) {
  const { serverUrl } = useServices();
  const { credentials } = useSession();
  const source = useMemo(
    () => ({
      uri: `${serverUrl}${url}`,
      headers: { Authorization: `Bearer ${credentials.token}` },
    }),
    [serverUrl, url, credentials],
  );
  return <Image source={source} recyclingKey={url} accessibilityLabel={label} {...props} />;
}
