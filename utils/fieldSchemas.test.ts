import { emailSchema } from './fieldSchemas';

describe('emailSchema', () => {
  it.each([' Joao@Example.com ', '\u202Ajoao@example.com\u202C', 'joao@example.com \u200B'])(
    'normalizes %j',
    (text) => {
      expect(emailSchema.parse(text)).toBe('joao@example.com');
    }
  );

  it.each([
    ['an accent before the @', 'joão@example.com'],
    ['a comma instead of a dot', 'joao@example,com'],
    ['two addresses', 'joao@example.com; ana@example.com'],
    ['255 characters', `${'a'.repeat(243)}@example.com`],
  ])('rejects %s', (_description, text) => {
    expect(emailSchema.safeParse(text).success).toBe(false);
  });
});
