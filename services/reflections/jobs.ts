import { checkPeriodJob } from './checkPeriod';
import { reflectDayJob } from './reflectDay';
import { reflectReportJob } from './reflectReport';

export const reflectionJobs = [checkPeriodJob, reflectDayJob, reflectReportJob];
