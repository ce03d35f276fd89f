/** @timezone Europe/Berlin */
import { selectRetainedCloudSnapshots } from './retention';

function selectRetainedTimes(timestamps: string[]) {
  const snapshots = timestamps.map((createdAt) => ({ manifest: { createdAt } }));
  return selectRetainedCloudSnapshots(snapshots).map(({ manifest }) => manifest.createdAt);
}

test('of five snapshots on one day, the newest three are retained', () => {
  const timestamps = [10, 11, 12, 13, 14].map((hour) => `2027-03-18T${hour}:00:00Z`);

  expect(selectRetainedTimes(timestamps)).toEqual([
    '2027-03-18T14:00:00Z',
    '2027-03-18T13:00:00Z',
    '2027-03-18T12:00:00Z',
  ]);
});

test('two years of daily snapshots leave the last of 7 days and of 12 months', () => {
  const timestamps = Array.from({ length: 730 }, (_, index) =>
    new Date(Date.UTC(2027, 2, 18 - index, 12)).toISOString(),
  );

  expect(selectRetainedTimes(timestamps).map((time) => time.slice(5, 10))).toEqual([
    ...['03-18', '03-17', '03-16', '03-15', '03-14', '03-13', '03-12', '02-28', '01-31'],
    ...['12-31', '11-30', '10-31', '09-30', '08-31', '07-31', '06-30', '05-31', '04-30'],
  ]);
});

test('age alone expires no snapshot', () => {
  const timestamps = [2027, 2024, 2021, 2018, 2015].map((year) => `${year}-03-18T12:00:00Z`);

  expect(selectRetainedTimes(timestamps)).toEqual(timestamps);
});

test("days end at the device's midnight", () => {
  const newest = ['2027-03-18T12:00:00Z', '2027-03-18T11:00:00Z', '2027-03-18T10:00:00Z'];

  expect(selectRetainedTimes([...newest, '2027-03-17T23:30:00Z', '2027-03-17T22:30:00Z'])).toEqual([
    ...newest,
    '2027-03-17T22:30:00Z',
  ]);
});
