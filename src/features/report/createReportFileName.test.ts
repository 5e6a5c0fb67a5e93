import { createReportFileName } from './createReportFileName';

const PREPARED_AT = new Date(2027, 0, 10, 9, 5);

describe('createReportFileName', () => {
  it.each([
    ['Client A', 'Client-A-2027-01-10-0905.pdf'],
    ['<img src=x> & "陈/..\\伟"', 'img-src-x-陈-伟-2027-01-10-0905.pdf'],
    ['../../100%?#.pdf', '100-pdf-2027-01-10-0905.pdf'],
    ['புதிய வீடு', 'புதிய-வீடு-2027-01-10-0905.pdf'],
    ['❤️🏠', 'Property-plan-2027-01-10-0905.pdf'],
    [null, 'Property-plan-2027-01-10-0905.pdf'],
  ])('gives the profile %s the name %s', (profileName, expectedFileName) => {
    expect(createReportFileName(profileName, PREPARED_AT)).toBe(expectedFileName);
  });

  it('stays within 255 bytes for 60 four-byte characters', () => {
    expect(Buffer.byteLength(createReportFileName('𠮷'.repeat(60), PREPARED_AT))).toBeLessThanOrEqual(255);
  });
});
