import * as z from 'zod';
import { createNameSchema, createOptionalTextSchema, createTextSchema, parseRecord } from '@/domain/field-schemas';
import { catchValidationError } from '@test/support/validation';

describe('createTextSchema', () => {
  it('trims before it measures', () => {
    expect(createTextSchema(3).parse('  Mia\n')).toBe('Mia');
  });

  it('normalizes to NFC before it measures', () => {
    expect(createTextSchema(3).parse('Zoe\u0308')).toBe('Zo\u00eb');
  });
});

describe('createOptionalTextSchema', () => {
  it.each(['', '   ', null])('parses %j as null', (text) => {
    expect(createOptionalTextSchema(3).parse(text)).toBeNull();
  });
});

describe('parseRecord', () => {
  it('reports one issue for each invalid field', () => {
    const schema = z.object({ name: createNameSchema(3), count: z.int() });

    expect(catchValidationError(() => parseRecord(schema, { name: '', count: 'two' })).issues).toEqual([
      { code: 'REQUIRED', field: 'name' },
      { code: 'INVALID_VALUE', field: 'count' },
    ]);
  });
});
