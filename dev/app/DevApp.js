import { App } from '@dangbeon/mobile/App';
import { useEffect, useState } from 'react';
import { restoreStandIns } from './standIns';

export function DevApp({ services }) {
  const [isRestored, setIsRestored] = useState(false);
  useEffect(() => {
    restoreStandIns().then(() => setIsRestored(true));
  }, []);
  return isRestored && <App services={services} />;
}
