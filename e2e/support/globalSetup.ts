import { createEditorAccount, EDITOR_LOGIN } from './factories/accounts';
import { startStack } from './stack/startStack';

export default function setUpTests(): Promise<() => Promise<void>> {
  return startStack(() => createEditorAccount(EDITOR_LOGIN));
}
