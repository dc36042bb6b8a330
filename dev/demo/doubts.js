import { addMilliseconds, HOUR_MS } from '@frontbench/rules/dates';
import { storeDrawing } from '../../server/services/coursework/drawings.js';
import { linkFiles } from '../../server/services/files/attachments.js';
import {
  drawPrintedQuestion,
  INCLINE_FIGURE,
  PULLEY_FIGURE,
  storePictures,
} from './courseworkPictures.js';
import { insertRows } from './support.js';

const INCLINE_QUESTION = `14. A solid disc rolls without slipping down
a plane inclined at 30°. Find its acceleration
and the direction of the frictional force.`;
const PULLEY_QUESTION = `22. Blocks of 5 kg and 3 kg hang over a pulley
of mass 2 kg. The string does not slip.
Find the tension on each side.`;
const EQUILIBRIUM_QUESTION = `9. Argon is added at constant volume to
N₂ + 3H₂ ⇌ 2NH₃ at equilibrium. The yield
(a) rises   (b) falls   (c) stays the same`;

const FRICTION_ARROW = [
  {
    color: 'red',
    points: [
      [0.388, 0.675],
      [0.26, 0.59],
      [0.278, 0.635],
      [0.26, 0.59],
      [0.3, 0.585],
    ],
  },
];

async function insertDoubt(
  context,
  { batch, student, picture, note, ageHours, answer, strokes, isClosed },
) {
  const [imageUrl] = await storePictures(context, [
    { picture, owner: student, name: 'Question.jpg' },
  ]);
  const createdAt = addMilliseconds(new Date(), -ageHours * HOUR_MS);
  const answeredAt = addMilliseconds(createdAt, HOUR_MS);
  const state = answer
    ? { status: isClosed ? 'closed' : 'answered', statusChangedAt: answeredAt }
    : { status: 'open', statusChangedAt: createdAt };
  const [doubt] = await insertRows(context, 'doubts', [
    { batchId: batch.id, studentId: student.id, imageUrl, note, createdAt, ...state },
  ]);
  const record = { type: 'doubt', id: doubt.id };
  await linkFiles(context, record, [imageUrl]);
  if (!answer) return;

  const drawingUrl =
    strokes && (await storeDrawing(context, batch.teacher, { fileUrl: imageUrl, strokes }));
  if (drawingUrl) await linkFiles(context, record, [drawingUrl]);
  await insertRows(context, 'doubt_replies', [
    {
      doubtId: doubt.id,
      authorId: batch.teacher.id,
      text: answer,
      imageUrl: drawingUrl,
      createdAt: answeredAt,
    },
  ]);
}

export async function seedDoubts(context, [physics, chemistry]) {
  const [incline, pulley, equilibrium] = await Promise.all([
    drawPrintedQuestion(INCLINE_QUESTION.split('\n'), INCLINE_FIGURE),
    drawPrintedQuestion(PULLEY_QUESTION.split('\n'), PULLEY_FIGURE),
    drawPrintedQuestion(EQUILIBRIUM_QUESTION.split('\n')),
  ]);
  const [asha, kabir, priya, aarav] = physics.students;
  const doubts = [
    {
      student: asha,
      picture: incline,
      ageHours: 20,
      note: 'Which way does friction act here?',
      answer:
        'Up the slope. It is the only force with a torque about the centre, so it is what makes the disc spin.',
      strokes: FRICTION_ARROW,
    },
    {
      batch: chemistry,
      student: asha,
      picture: equilibrium,
      ageHours: 120,
      note: 'The pressure rises, so why is it not (a)?',
      answer: 'At constant volume the partial pressures do not change, so nothing shifts.',
      isClosed: true,
    },
    { student: asha, picture: pulley, ageHours: 0.4, note: 'Why are the two tensions different?' },
    { student: kabir, picture: incline, ageHours: 27, note: 'I get g/2 but the key says g/3.' },
    { student: priya, picture: pulley, ageHours: 5, note: 'घिरनी का जड़त्व आघूर्ण कैसे लें?' },
    { student: aarav, picture: incline, ageHours: 2 },
  ];
  for (const doubt of doubts) await insertDoubt(context, { batch: physics, ...doubt });
}
