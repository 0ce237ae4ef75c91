import { serverEnvironment } from '../../../e2e/support/stack/settings';
import { startStack } from '../../../e2e/support/stack/startStack';
import { loadSeed } from '../../services/server';

export default function setUpScreenshots(): Promise<() => Promise<void>> {
  return startStack(() => loadSeed(serverEnvironment));
}
