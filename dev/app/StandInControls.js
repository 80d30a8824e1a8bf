import { ChipSelect } from '@dangbeon/mobile/src/components/ui/Chips';
import { Section } from '@dangbeon/mobile/src/components/ui/Section';
import { useSyncExternalStore } from 'react';
import { standIns, updateStandIns } from './standIns';

const METRES_PER_DEGREE_OF_LATITUDE = 111_195;

export function createFixNear(store, distanceM = 0) {
  const lat = store.lat + distanceM / METRES_PER_DEGREE_OF_LATITUDE;
  return { position: { lat, lng: store.lng, accuracyM: 15, mocked: false } };
}

/** Values are objects, so the chips compare their JSON. */
function StandInSelect({ name, title, options }) {
  const state = useSyncExternalStore(standIns.subscribe, standIns.getState);
  return (
    <Section title={title}>
      <ChipSelect
        label={title}
        options={options.map(([label, value]) => ({ label, value: JSON.stringify(value) }))}
        value={JSON.stringify(state[name])}
        onChange={(json) => updateStandIns({ [name]: JSON.parse(json) })}
      />
    </Section>
  );
}

export function StandInControls({ stores }) {
  const locations = stores.flatMap((store) => [
    [`At ${store.name}`, createFixNear(store)],
    [`300 m from ${store.name}`, createFixNear(store, 300)],
  ]);
  const networks = stores.filter((store) => store.bssid).map((store) => [store.name, store.bssid]);
  return (
    <>
      <StandInSelect
        name="isOffline"
        title="Connection"
        options={[
          ['Online', false],
          ['Offline', true],
        ]}
      />
      <StandInSelect
        name="location"
        title="Location"
        options={[['This device', null], ['Denied', { failure: 'denied' }], ...locations]}
      />
      <StandInSelect
        name="bssid"
        title="Wi-Fi"
        options={[['This device', null], ['Another network', 'a0:b1:c2:d3:e4:f5'], ...networks]}
      />
    </>
  );
}
