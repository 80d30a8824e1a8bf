import { useEffect, useState } from 'react';
import { reportError } from '../../device/errorReporting';
import { useServices } from '../../device/ServicesContext';

function toDeviceOrigin({ lat, lng }) {
  return { lat, lng, source: 'device' };
}

/**
 * The point to search around: `{ lat, lng, source, label? }`, where `source` is device, place or map.
 * It starts as the device's position, unless the user chooses another before the fix arrives.
 */
export function useSearchOrigin() {
  const { location } = useServices();
  const [state, setState] = useState({ origin: null, locationFailure: null });

  useEffect(() => {
    function applyFirstFix({ position, failure = null }) {
      const origin = position ? toDeviceOrigin(position) : null;
      setState((current) => (current.origin ? current : { origin, locationFailure: failure }));
    }
    location.getPosition().then(applyFirstFix, reportError);
  }, [location]);

  function setOrigin(origin) {
    setState({ origin, locationFailure: null });
  }

  async function locateDevice() {
    const { position, failure } = await location.getPosition();
    if (position) setOrigin(toDeviceOrigin(position));
    else setState((current) => ({ ...current, locationFailure: failure }));
  }

  return { ...state, setOrigin, locateDevice };
}
