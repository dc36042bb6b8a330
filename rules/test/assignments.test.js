import fc from 'fast-check';
import { createGradeSchema } from '../assignments.js';

test('marks in hundredths are valid exactly when they lie from 0 to maxMarks', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 1, max: 1000 }),
      fc.integer({ min: -1000, max: 110_000 }),
      (maxMarks, hundredths) => {
        const { success } = createGradeSchema(maxMarks).safeParse({ marks: hundredths / 100 });
        expect(success).toBe(hundredths >= 0 && hundredths <= maxMarks * 100);
      },
    ),
  );
});
