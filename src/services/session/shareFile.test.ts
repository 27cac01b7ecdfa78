import { InMemoryServer } from '../../../dev/inMemoryServer/InMemoryServer';
import { createTestAdapters } from '../../../dev/testing/createTestAdapters';
import { TestNetwork } from '../../../dev/testing/TestNetwork';
import { DEFAULT_NOW } from '../../../dev/testTime';
import { shareContent } from './shareFile';
import type { Workspace } from './Workspace';

test.each([
  ['Progress check Łucja O’Neill.pdf', 'Progress-check-Łucja-O’Neill.pdf'],
  ['Sam [twin].pdf', 'Sam-twin-.pdf'],
  ['../Sam/Jo.pdf', '..-Sam-Jo.pdf'],
])('shares %s as %s', async (fileName, expectedName) => {
  const clock = { getNow: () => new Date(DEFAULT_NOW) };
  const adapters = createTestAdapters(new TestNetwork(new InMemoryServer(clock.getNow)), clock);
  const shareFile = jest.spyOn(adapters.sharing, 'shareFile');
  const workspace = { adapters, directory: 'workspace' } as Workspace;

  await shareContent(workspace, { fileName, mimeType: 'application/pdf', content: '' });

  expect(shareFile).toHaveBeenCalledWith(`workspace/shared/${expectedName}`, 'application/pdf');
});
