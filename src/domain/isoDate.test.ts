import { execFileSync } from 'node:child_process';

/** Jest cannot change the time zone of its own process, so the conversions run in a child process. */
const SCRIPT = `
  const { addCalendarDays, toLocalInstant, toLocalIsoDate } = require('./src/domain/isoDate');
  const { computeContestDeadline } = require('./src/domain/contestDeadline');
  const { formatFullDate } = require('./src/domain/dateFormat');
  const dates = Array.from({ length: 365 }, (_, offset) => addCalendarDays('2025-01-01', offset));
  const shiftedDates = dates.filter((date) => toLocalIsoDate(toLocalInstant(date)) !== date);
  const deadline = computeContestDeadline({ issuedOn: '2025-03-03', receivedOn: '2025-03-03', issuingAuthority: 'federal' });
  console.log(JSON.stringify({ shiftedDates, lastDate: dates.at(-1), deadline: formatFullDate(deadline) }));
`;

test.each(['America/New_York', 'Pacific/Pago_Pago', 'Pacific/Guam', 'Pacific/Kiritimati', 'America/Havana'])(
  'no date shifts in time zone %s',
  (timeZone) => {
    const output = execFileSync(process.execPath, ['--require', 'tsx/cjs', '--eval', SCRIPT], {
      env: { ...process.env, TZ: timeZone },
      encoding: 'utf8',
    });

    expect(JSON.parse(output)).toEqual({
      shiftedDates: [],
      lastDate: '2025-12-31',
      deadline: 'Mon, Mar 24, 2025',
    });
  },
);
