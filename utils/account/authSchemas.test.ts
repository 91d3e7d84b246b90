import { passwordResetSchema, signUpSchema, slugSchema } from './authSchemas';

describe('slugSchema', () => {
  it('removes the capital and the space that a phone keyboard adds', () => {
    expect(slugSchema.parse('Ana-souza ')).toBe('ana-souza');
  });

  it.each(['ab', 'a'.repeat(41), 'ana souza', 'joão'])('rejects "%s"', (slug) => {
    expect(slugSchema.safeParse(slug).success).toBe(false);
  });
});

describe('the new password rule', () => {
  it('keeps leading and trailing spaces', () => {
    expect(signUpSchema.shape.password.parse(' secret ')).toBe(' secret ');
  });
});

describe('the recovery code rule', () => {
  it.each(['1234 5678', '1234-5678', ' 12345678\n'])('reads %j as eight digits', (text) => {
    expect(passwordResetSchema.shape.code.parse(text)).toBe('12345678');
  });

  it('rejects seven digits', () => {
    expect(passwordResetSchema.shape.code.safeParse('1234567').success).toBe(false);
  });
});
