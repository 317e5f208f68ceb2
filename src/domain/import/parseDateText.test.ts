import { parseDateText } from './parseDateText';

test.each([
  '2027-03-15',
  ' 2027/3/15 ',
  '2027.03.15',
  '20270315',
  '2027-03-15T00:00:00.000Z',
  '2027-03-15T23:30:00-06:00',
  '2027-03-15 13:20',
  '15 March 2027',
  '15-MAR-27',
  '15Mar2027',
  'Mar. 15, 2027',
  'March 15th, 2027',
  '15th of March 2027',
  'Monday, March 15, 2027 at 1:20 PM',
  'Mon Mar 15 2027 00:00:00 GMT+1300 (New Zealand Daylight Time)',
  '2027年3月15日',
  '46461',
  '46461.75',
])('reads %p as 2027-03-15', (text) => {
  expect(parseDateText(text)).toEqual({ kind: 'exact', date: '2027-03-15' });
});

test.each([
  ['03/04/2027', '2027-03-04', '2027-04-03'],
  ['3.4.27', '2027-03-04', '2027-04-03'],
  ['31/12/2027', null, '2027-12-31'],
  ['12-31-98 12:00:00 AM', '1998-12-31', null],
])('gives each order of %p', (text, mdy, dmy) => {
  expect(parseDateText(text)).toEqual({ kind: 'orderDependent', mdy, dmy });
});

test('needs no order when the day equals the month', () => {
  expect(parseDateText('03/03/2027')).toEqual({ kind: 'exact', date: '2027-03-03' });
});

test.each(['Feb 2028', '02/2028', '2028-02'])('gives both ends of the month %p', (text) => {
  expect(parseDateText(text)).toEqual({
    kind: 'month',
    firstDate: '2028-02-01',
    lastDate: '2028-02-29',
  });
});

test.each([
  ['02/30/2027', 'notDate'],
  ['2027-02-29', 'notDate'],
  ['N/A', 'notDate'],
  ['TBD', 'notDate'],
  ['-46461', 'notDate'],
  ['maybe 15 2027', 'notDate'],
  ['2027-03-15 to 2028-03-15', 'notDate'],
  ['2018', 'yearOnly'],
  ['Oct-26', 'incomplete'],
  ['3/15', 'incomplete'],
  ['2101-01-01', 'outOfRange'],
  ['1949-12-31', 'outOfRange'],
])('rejects %p as %s', (text, problem) => {
  expect(parseDateText(text)).toEqual({ kind: 'invalid', problem });
});

test.each(['Never', 'No expiry', 'DOES NOT EXPIRE', 'unbefristet', '9999-12-31', '12/31/9999'])(
  'reads %p as no expiry',
  (text) => {
    expect(parseDateText(text)).toEqual({ kind: 'noExpiry' });
  },
);
