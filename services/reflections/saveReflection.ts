import type { Journal } from '../journal/types';
import { writeRecord } from '../records/records';
import { needsGeneration, readPeriodInput } from './periodInput';
import { enqueuePeriodJob, type Period } from './periods';
import { readReflection } from './reflectionRecords';
import type { ReflectionByKind, ReflectionKind } from './schemas';

/** Stores `content`, unless the input changed or a current reflection arrived during generation. */
export function saveReflection<Kind extends ReflectionKind>(
  journal: Journal,
  period: Period<Kind>,
  inputHash: string,
  content: Omit<ReflectionByKind[Kind], 'inputHash' | 'generatedAt'>,
): Promise<void> {
  return journal.runTransaction(async (transaction) => {
    const input = await readPeriodInput(transaction, period);
    const storedReflection = await readReflection(transaction, period);
    if (input.inputHash !== inputHash || !needsGeneration(period, input, storedReflection)) return;

    const generatedAt = journal.dependencies.clock.getCurrentTime().toISOString();
    await writeRecord(transaction, period, { ...content, inputHash, generatedAt });
    await enqueuePeriodJob(transaction, 'checkPeriod', period);
  });
}
