import { PDFDocument, StandardFonts } from 'pdf-lib';
import sharp from 'sharp';
import { linkFiles } from '../../server/services/files/attachments.js';
import { renderFormulae } from '../../server/services/formulae/renderFormulae.js';
import { MATERIAL_CONTENT, SLOPE_DIAGRAM_SVG } from './materialContent.js';
import { getDemoTime, insertRows, storeBuffer } from './support.js';

// One per chapter taught so far.
const CHAPTER_DAY_OFFSETS = [-66, -45, -24, -5];
const PAGE_TITLES = ['Class work', 'Homework', 'Revision'];

async function createProblemSet(chapter, problems) {
  const document = await PDFDocument.create();
  const boldFont = await document.embedFont(StandardFonts.HelveticaBold);
  for (const [pageIndex, pageTitle] of PAGE_TITLES.entries()) {
    const page = document.addPage();
    page.drawText(chapter, { x: 50, y: 770, size: 28, font: boldFont });
    page.drawText(`Aravali Academy · ${pageTitle}`, { x: 50, y: 742, size: 14 });
    page.drawLine({ start: { x: 50, y: 726 }, end: { x: 545, y: 726 } });
    const pageProblems = [...problems.slice(pageIndex), ...problems.slice(0, pageIndex)];
    for (const [index, problem] of pageProblems.entries()) {
      const placement = { x: 50, y: 680 - index * 120, size: 18, maxWidth: 495 };
      page.drawText(`${index + 1}. ${problem}`, placement);
    }
  }
  return Buffer.from(await document.save());
}

async function buildMaterials(context, { course, teacher, topics }) {
  const { noteTitle, noteBody, problems } = MATERIAL_CONTENT[course.title];
  const storeFile = async (name, buffer) => (await storeBuffer(context, teacher, name, buffer)).url;
  const materials = [];
  for (const [index, dayOffset] of CHAPTER_DAY_OFFSETS.entries()) {
    const chapter = topics[index];
    const title = `Problem set ${index + 1}`;
    const fileUrl = await storeFile(`${title}.pdf`, await createProblemSet(chapter, problems));
    materials.push({ type: 'pdf', title, chapter, fileUrl, dayOffset });
  }

  const { chapter } = materials.at(-1);
  const { formulae } = await renderFormulae([noteBody]);
  materials.push({
    type: 'note',
    title: noteTitle,
    chapter,
    body: noteBody,
    formulae,
    dayOffset: -3,
    revision: 2,
  });
  if (course.title === 'Physics') {
    const image = await sharp(Buffer.from(SLOPE_DIAGRAM_SVG)).png().toBuffer();
    const fileUrl = await storeFile('Forces on a slope.png', image);
    materials.push({ type: 'image', title: 'Forces on a slope', chapter, fileUrl, dayOffset: -1 });
  }
  return materials;
}

async function seedBatchMaterials(context, batch) {
  const rows = (await buildMaterials(context, batch)).map(({ dayOffset, ...material }) => {
    const createdAt = getDemoTime(dayOffset, '20:00');
    return { batchId: batch.id, revision: 1, createdAt, updatedAt: createdAt, ...material };
  });
  const materials = await insertRows(context, 'materials', rows);
  for (const { id, fileUrl } of materials) {
    if (fileUrl) await linkFiles(context, { type: 'material', id }, [fileUrl]);
  }

  const viewedMaterials = materials.filter(({ createdAt }) => createdAt < getDemoTime(-2));
  const views = viewedMaterials.flatMap(({ id }) =>
    batch.students.map((student) => ({ userId: student.id, materialId: id, revision: 1 })),
  );
  await insertRows(context, 'material_views', views);
}

export async function seedMaterials(context, { batches }) {
  for (const batch of batches) await seedBatchMaterials(context, batch);
}
