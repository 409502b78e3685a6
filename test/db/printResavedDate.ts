// Passes the date in argv through the date picker's conversions and a save three times.
import { formatCalendarDate, getCalendarDate, parseCalendarDate } from '@/domain/calendarDate';
import { createRecordId } from '@/domain/record';
import { createTestDatabase, seedDocument } from '@/test/support/testDatabase';

async function printResavedDate(initialDate) {
  const database = await createTestDatabase();
  const id = createRecordId();
  let issueDate = initialDate;
  for (let saveCount = 0; saveCount < 3; saveCount += 1) {
    const pickedDate = getCalendarDate(parseCalendarDate(issueDate));
    ({ issueDate } = await seedDocument(database, { id, issueDate: pickedDate }));
  }
  console.log(formatCalendarDate(issueDate, 'en-US'));
}

void printResavedDate(process.argv[2]);
