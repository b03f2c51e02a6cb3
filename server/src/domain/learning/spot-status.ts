/** The report that changes a spot's status from `estimating` to `learning`. */
export const REQUIRED_REPORT_COUNT = 20;
