import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { amountField, createIntegerField, createNameField, notesField, percentField, timeOfDayField } from './fields';

describe('form fields', () => {
  it('names the limit of an amount', () => {
    expect(amountField.safeParse('10000000000.01').error?.issues[0]?.message).toBe('The limit is 1,000 crore rupees');
  });

  it('names the limit of a name', () => {
    expect(createNameField('').safeParse('a'.repeat(61)).error?.issues[0]?.message).toBe('The limit is 60 characters');
  });

  it('names the limit of notes', () => {
    expect(notesField.safeParse('a'.repeat(2001)).error?.issues[0]?.message).toBe('The limit is 2,000 characters');
  });

  it('accepts a grouped integer', () => {
    expect(createIntegerField(0, 100_000).parse('1,00,000')).toBe(100_000);
  });

  it('accepts a percentage with its sign', () => {
    expect(percentField.parse('2.3%')).toBe(2.3);
  });

  it.each([
    ['9:34 am', 574],
    ['934', 574],
    ['14.05', 845],
    ['12:10 AM', 10],
    ['2pm', 840],
    ['24:00', undefined],
    ['9:60', undefined],
  ])('parses the time "%s" as minute %s', (text, expected) => {
    expect(timeOfDayField.safeParse(text).data).toBe(expected);
  });

  it('gives whole paise or a message for any mutated amount', () => {
    const mutatedAmount = fc.tuple(
      fc.nat(12),
      fc.nat(3),
      fc.string({ unit: fc.constantFrom(...'0123456789.,₹ -+eE٣\n') }),
    );
    const property = fc.property(mutatedAmount, ([index, deleteCount, insertion]) => {
      const original = '₹1,23,456.50';
      const result = amountField.safeParse(original.slice(0, index) + insertion + original.slice(index + deleteCount));
      expect(String(result.data ?? result.error?.issues[0]?.message)).toMatch(/^(\d+$|Enter|Use|The limit)/);
    });
    fc.assert(property, { seed: 1, numRuns: 2000 });
  });
});
