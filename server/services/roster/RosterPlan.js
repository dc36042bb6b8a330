import { randomUUID } from 'node:crypto';
import { CONTACT_LABELS } from '@frontbench/rules/office';
import { areNamesCompatible, getBatchLabel, normalizeName, resolveBatch } from './matching.js';
import { RowRefusal } from './rosterRows.js';

const getChildKey = (parentId, childName) => `${parentId} ${normalizeName(childName)}`;

function assertUsableAccount(person, role, detailLabel) {
  if (person.role !== role) {
    throw new RowRefusal(`The ${detailLabel} belongs to ${person.name}, who is not a ${role}.`);
  }
  if (person.suspendedAt) throw new RowRefusal(`The account of ${person.name} is suspended.`);
}

/**
 * The writes that a roster needs, worked out in memory. Each entry sees the effect of the entries
 * before it, so a student can appear on several rows and siblings share one parent.
 */
export class RosterPlan {
  newPeople = new Set();
  updatedStudents = new Set();
  links = [];
  enrollments = [];

  #batchIndex;
  #peopleByContact = new Map();
  #childrenByKey = new Map();

  constructor(knownPeople, batchIndex) {
    this.#batchIndex = batchIndex;
    for (const person of knownPeople) this.#indexPerson(person);
  }

  /** Returns the entry's `outcome`, `changes` and `notes`. A RowRefusal leaves the plan unchanged. */
  addEntry(typedEntry) {
    // A number signs in to one account, so a number in both columns is taken as the parent's.
    const sharesPhone = typedEntry.phone === typedEntry.parentPhone;
    const entry = sharesPhone ? { ...typedEntry, phone: null } : typedEntry;
    if (!entry.phone && !entry.email && !entry.parentPhone) {
      throw new RowRefusal('Give a phone number, an e-mail address or a parent phone.');
    }
    const batch = entry.batchName && resolveBatch(this.#batchIndex, entry.batchName);
    const knownParent = entry.parentPhone && this.#findParent(entry);
    const knownStudent = this.#findStudent(entry, knownParent);

    const result = { outcome: knownStudent ? 'matched' : 'created', changes: [], notes: [] };
    const student = knownStudent ?? this.#createPerson('student', entry);
    this.#planDetails(student, entry, result);
    if (batch) this.#planEnrollment(student, batch, result);
    if (entry.parentPhone) this.#planLink(student, knownParent, entry, result);
    else if (entry.parentName) result.notes.push('No parent is linked without a parent phone.');
    if (!batch && student.batchIds.length === 0) result.notes.push('Not in any batch.');
    this.#indexPerson(student);
    return result;
  }

  #indexPerson(person) {
    for (const contact of [person.phone, person.email].filter(Boolean)) {
      this.#peopleByContact.set(contact, person);
    }
    for (const parentId of person.parentIds) {
      const childKey = getChildKey(parentId, person.name);
      this.#childrenByKey.set(childKey, new Set(this.#childrenByKey.get(childKey)).add(person));
    }
  }

  #createPerson(role, { name, phone, email }) {
    const memberships = { parentIds: [], batchIds: [], formerBatchIds: [] };
    const person = { id: randomUUID(), role, name, phone, email, ...memberships };
    this.newPeople.add(person);
    this.#indexPerson(person);
    return person;
  }

  #findParent({ parentName, parentPhone }) {
    const parent = this.#peopleByContact.get(parentPhone);
    if (parent) assertUsableAccount(parent, 'parent', 'parent phone');
    else if (!parentName)
      throw new RowRefusal('Give the parent name that goes with this parent phone.');
    return parent;
  }

  #findStudent({ name, phone, email }, parent) {
    const candidates = [
      this.#peopleByContact.get(phone),
      this.#peopleByContact.get(email),
      ...(this.#childrenByKey.get(parent && getChildKey(parent.id, name)) ?? []),
    ];
    const [student, otherPerson] = new Set(candidates.filter(Boolean));
    if (!student) return null;
    if (otherPerson) {
      throw new RowRefusal(
        `These details match two accounts: ${student.name} and ${otherPerson.name}.`,
      );
    }
    const detailLabel = CONTACT_LABELS[phone && student.phone === phone ? 'phone' : 'email'];
    assertUsableAccount(student, 'student', detailLabel);
    if (!areNamesCompatible(student.name, name)) {
      throw new RowRefusal(
        `The ${detailLabel} belongs to ${student.name}. Correct the name, or for a sibling leave it out and give a parent phone.`,
      );
    }
    return student;
  }

  /** A missing detail is filled in. An existing one is never overwritten. */
  #planDetails(student, entry, { changes, notes }) {
    if (normalizeName(student.name) !== normalizeName(entry.name)) {
      notes.push(`Keeps the name ${student.name}.`);
    }
    for (const [key, label] of Object.entries(CONTACT_LABELS)) {
      if (!entry[key] || entry[key] === student[key]) continue;
      if (student[key]) {
        notes.push(`Keeps the ${label} ${student[key]}.`);
        continue;
      }
      student[key] = entry[key];
      if (!this.newPeople.has(student)) this.updatedStudents.add(student);
      changes.push(`New ${label}`);
    }
    if (!student.phone && !student.email) {
      notes.push('Has no phone or e-mail of their own, so only the parent can sign in.');
    }
  }

  #planEnrollment(student, batch, { changes, notes }) {
    if (student.batchIds.includes(batch.id)) return;
    // An old roster must not undo a later removal or move.
    if (student.formerBatchIds.includes(batch.id)) {
      notes.push('Was removed from this batch, and can be added again on its page.');
      return;
    }
    student.batchIds.push(batch.id);
    this.enrollments.push({ batch, studentId: student.id });
    changes.push(`Joins ${getBatchLabel(batch)}`);
  }

  #planLink(student, knownParent, { parentName, parentPhone }, { changes, notes }) {
    const parent =
      knownParent ??
      this.#createPerson('parent', { name: parentName, phone: parentPhone, email: null });
    if (student.parentIds.includes(parent.id)) return;
    student.parentIds.push(parent.id);
    this.links.push({ parentId: parent.id, studentId: student.id });
    changes.push(knownParent ? `Linked to ${parent.name}` : `New parent ${parent.name}`);
    if (parentName && !areNamesCompatible(parent.name, parentName)) {
      notes.push(
        `The parent phone belongs to ${parent.name}, not ${parentName}. Check the number.`,
      );
    }
  }
}
