import { getEpochMs, HOUR_MS } from '@/domain/time/time';
import type { ApiSchemas } from '@/services/api/api-client';

import type { ChatState } from './chat-stub';
import { requireSpot, requireUser, StubError, type CoreState } from './core';
import type { FeatureStub } from './handlers';

export interface ReportState {
  /** Newest first. */
  readonly reports: ApiSchemas['WindReport'][];
}

export function createReportStub(
  core: CoreState,
  { blockedUsers }: ChatState,
): FeatureStub<ReportState> {
  const reports: ReportState['reports'] = [];

  return {
    state: { reports },
    handlers: {
      listReports({ params, query }) {
        const spotReports = reports.filter(
          ({ spotId, author }) => spotId === params.id && !blockedUsers.has(author?.id ?? ''),
        );
        const startIndex = spotReports.findIndex(({ id }) => id === query.before) + 1;
        const endIndex = startIndex + Number(query.limit ?? Infinity);
        return {
          reports: spotReports.slice(startIndex, endIndex),
          hasOlder: spotReports.length > endIndex,
        };
      },
      submitReport(request) {
        const { id: userId, displayName } = requireUser(core, request);
        const { id, time, windKt, gustKt = null, dirDeg = null, note, source } = request.body;
        const storedReport = reports.find((report) => report.id === id);
        if (storedReport) return storedReport;
        if (Date.now() - getEpochMs(time) > 3 * HOUR_MS) throw new StubError(422, 'report_too_old');

        const report = {
          id,
          spotId: requireSpot(core, request.params.id).id,
          author: { id: userId, displayName },
          time,
          windKt,
          gustKt,
          dirDeg,
          note: note ?? '',
          source: source ?? 'voluntary',
        };
        reports.unshift(report);
        return report;
      },
    },
  };
}
