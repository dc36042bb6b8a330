import { getDemoTime, insertRows } from './support.js';

/** Each line is `[sender, dayOffset, clockTime, text]`. The last message is left unread. */
async function seedThread(context, { parent, teacher, student }, lines) {
  const messages = lines.map(([sender, dayOffset, clockTime, text], index) => {
    const sentAt = getDemoTime(dayOffset, clockTime);
    return { senderId: sender.id, text, sentAt, readAt: index < lines.length - 1 ? sentAt : null };
  });
  const [thread] = await insertRows(context, 'chat_threads', [
    {
      parentId: parent.id,
      teacherId: teacher.id,
      studentId: student.id,
      lastMessageAt: messages.at(-1).sentAt,
    },
  ]);
  await insertRows(
    context,
    'chat_messages',
    messages.map((message) => ({ ...message, threadId: thread.id })),
  );
}

export async function seedParents(context, { teachers, parents, students }) {
  const [meera, , joseph] = teachers;
  const [sunita, imran] = parents;
  const [asha, kabir, rohan] = students;

  await seedThread(context, { parent: sunita, teacher: meera, student: asha }, [
    [sunita, -9, '20:12', 'Good evening ma’am. Asha is nervous about the mocks. How is she doing?'],
    [
      meera,
      -9,
      '20:41',
      'Her concepts are sound. She loses marks by guessing in the last minutes.',
    ],
    [sunita, -9, '20:45', 'Is there anything we can do at home?'],
    [meera, -9, '20:52', 'One timed set of ten questions a day, with the phone in another room.'],
    [sunita, -1, '19:20', 'She has kept to it all week. बहुत धन्यवाद!'],
    [meera, -1, '19:48', 'It shows in class. Please tell her that I am pleased.'],
  ]);
  await seedThread(context, { parent: sunita, teacher: joseph, student: rohan }, [
    [joseph, -4, '12:05', 'Rohan needs a compass and a protractor for the geometry classes.'],
    [sunita, -4, '13:30', 'Thank you sir, he will have them by the weekend.'],
  ]);
  await seedThread(context, { parent: imran, teacher: meera, student: kabir }, [
    [imran, -1, '21:05', 'Kabir will miss two classes for a wedding. Will they be recorded?'],
  ]);
}
