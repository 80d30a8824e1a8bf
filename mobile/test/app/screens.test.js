/** Opens every screen by its deep link, with React Native's own components and the real server. */
import { screen, waitFor } from '@testing-library/react-native';
import { startApiProcess } from '../support/apiProcess';
import { launchApp } from '../support/launchApp';
import { listRoutes } from '../../src/navigation/routes';

const consoleError = jest.spyOn(console, 'error');
let apiProcess;
let fixture;

function fillPathParams(path) {
  return path.replace(/:(\w+)\??/g, (_, name) => fixture.ids[name]).replace('*', 'unknown');
}

/** A browser displays such a string, but React Native rejects it. */
function listStringsOutsideText(node) {
  if (typeof node === 'string') return [node];
  if (node.type === 'Text') return [];
  return (node.children ?? []).flatMap(listStringsOutsideText);
}

beforeAll(async () => {
  apiProcess = startApiProcess();
  fixture = await apiProcess.createFixture('populatedStore');
});

afterAll(() => apiProcess.stop());

describe.each(['owner', 'worker'])('as the %s', (role) => {
  const { tabRoutes, stackRoutes } = listRoutes(role);

  test.each([...tabRoutes, ...stackRoutes])('$name renders', async ({ path, component }) => {
    await launchApp(fixture, fixture[role], fillPathParams(path));
    await waitFor(() => {
      expect(screen.UNSAFE_queryAllByType(component).length).toBe(1);
      expect(screen.queryAllByRole('progressbar', { name: 'Loading' }).length).toBe(0);
    });
    expect([screen.toJSON()].flat().flatMap(listStringsOutsideText)).toEqual([]);
    expect(consoleError).not.toHaveBeenCalled();
  });
});
