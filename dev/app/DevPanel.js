import { Button } from '@dangbeon/mobile/src/components/ui/Button';
import { Notice } from '@dangbeon/mobile/src/components/ui/Notice';
import { Section } from '@dangbeon/mobile/src/components/ui/Section';
import { Sheet } from '@dangbeon/mobile/src/components/ui/Sheet';
import { Text } from '@dangbeon/mobile/src/components/ui/Text';
import axios from 'axios';
import { useEffect, useState } from 'react';
import { createFixNear, StandInControls } from './StandInControls';
import { standIns, updateStandIns } from './standIns';

export function DevPanel({ serverUrl, onLogin, onClose }) {
  const [panel, setPanel] = useState({ logins: [], codes: [], stores: [] });
  const [error, setError] = useState(null);

  useEffect(() => {
    axios.get(`${serverUrl}/dev/panel`).then((response) => setPanel(response.data), setError);
  }, [serverUrl]);

  async function logIn(email) {
    const response = await axios.post(`${serverUrl}/dev/logins/${email}`);
    // The demo stores are in Seoul, and the developer probably is not.
    await updateStandIns({
      location: standIns.getState().location ?? createFixNear(panel.stores[0]),
    });
    await onLogin(response.data);
  }

  return (
    <Sheet title="Dev tools" onClose={onClose}>
      <Notice tone="bad" message={error?.message} />
      <Section title="Mailed codes">
        {panel.codes.length === 0 && <Text color="secondary">None yet.</Text>}
        {panel.codes.map(({ email, code }) => (
          <Text key={`${email}:${code}`} selectable>
            <Text variant="header">{code}</Text> {email}
          </Text>
        ))}
      </Section>
      <Section title="Test logins">
        {panel.logins.map(({ email, label }) => (
          <Button key={email} variant="tinted" label={label} onPress={() => logIn(email)} />
        ))}
      </Section>
      <StandInControls stores={panel.stores} />
    </Sheet>
  );
}
