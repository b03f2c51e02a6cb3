import { describe, expect, it } from 'vitest';

import { findChangedSettings } from './profile-settings';

const base = { sport: 'windsurf', windUnit: 'kt', tempUnit: 'c', theme: 'system' };

describe('findChangedSettings', () => {
  it('returns only the values that differ', () => {
    expect(findChangedSettings(base, { ...base, windUnit: 'bft' })).toEqual({ windUnit: 'bft' });
  });

  it('ignores the body weight, which stays on the device', () => {
    expect(findChangedSettings(base, { ...base, bodyWeightKg: 72 })).toBeNull();
  });
});
