import { cleanupAsync } from '@testing-library/react-native/pure';

// The library's own cleanup first yields to the event loop, where pending queries and timers would
// update the tree outside `act`. The `pure` entry registers no hook, so this one runs first.
afterEach(() => cleanupAsync());
