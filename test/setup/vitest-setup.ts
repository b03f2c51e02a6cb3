import { beforeEach, vi } from 'vitest';

import { memoryAsyncStorage, resetMemoryStorage } from '../memory-async-storage';

vi.mock('@react-native-async-storage/async-storage', () => ({ default: memoryAsyncStorage }));

beforeEach(resetMemoryStorage);
