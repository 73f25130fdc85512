import { hasValidationCode, ValidationError } from '@/domain/validation-error';

describe('hasValidationCode', () => {
  it.each([
    ['OVERLAP', true],
    ['REQUIRED', false],
  ])('matches an OVERLAP error against %s as %s', (code, expectedResult) => {
    expect(hasValidationCode(new ValidationError({ code: 'OVERLAP' }), code)).toBe(expectedResult);
  });

  it('is false for another kind of error with the same code', () => {
    expect(hasValidationCode(Object.assign(new Error(), { code: 'OVERLAP' }), 'OVERLAP')).toBe(false);
  });
});
