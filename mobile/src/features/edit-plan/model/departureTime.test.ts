import { timeOfDaySchema } from './departureTime';

describe('timeOfDaySchema', () => {
  it.each(['0905', '905', '9:05', '09.05', ' 09:05Z ', '0905 utc'])('reads %j', (text) => {
    expect(timeOfDaySchema.parse(text)).toBe(9 * 60 + 5);
  });

  it.each(['', '9', '2400', '0960', '9:05 pm'])('rejects %j', (text) => {
    expect(timeOfDaySchema.safeParse(text).success).toBe(false);
  });
});
