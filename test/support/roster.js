export const getRosterPhone = (rowIndex) => `096000 ${10_001 + rowIndex}`;

/** A roster as an office saves it, with a title, semicolons and one parent per two students. */
export function buildRosterCsv(rowCount, batchName) {
  const lines = Array.from({ length: rowCount }, (_, rowIndex) => {
    const familyIndex = Math.floor(rowIndex / 2);
    const name = `${rowIndex % 2 === 0 ? 'Asha' : 'प्रिया'} ${rowIndex}`;
    const parentCells = [`Parent ${familyIndex}`, `95000 ${10_001 + familyIndex}`];
    return [name, getRosterPhone(rowIndex), '', batchName, ...parentCells].join(';');
  });
  const header = 'NAME;PHONE;E-MAIL;BATCH;PARENT NAME;PARENT PHONE';
  return Buffer.from(['\uFEFFAdmissions 2027', '', header, ...lines].join('\r\n'));
}
