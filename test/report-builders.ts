export function buildQueuedReport(id: string, userId = 'nina') {
  const values = { windKt: 18, gustKt: null, dirDeg: null, note: '' };
  const report = { id, time: '2027-07-15T08:00:00Z', ...values, source: 'voluntary' as const };
  return { userId, spotId: 'torbole', report };
}
