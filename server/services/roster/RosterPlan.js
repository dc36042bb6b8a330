import { randomUUID } from 'node:crypto';
import { CONTACT_LABELS, hasSignInAddress } from '@frontbench/rules/office';
import { areNamesCompatible, getBatchLabel, normalizeName, resolveBatch } from './matching.js';
import { RowRefusal } from './rosterRows.js';

const getChildKey = (parentId, childName) => `${parentId} ${normalizeName(childName)}`;
const hasContact = ({ phone, email }) => Boolean(phone || email);

/** A number or address signs in to one account, so one in both columns is taken as the parent's. */
function splitEntry({ name, phone, email, parentName, parentPhone, parentEmail }) {
  return {
    studentDetails: {
      name,
      phone: phone === parentPhone ? null : phone,
      email: email === parentEmail ? null : email,
    },
    parentDetails: { name: parentName, phone: parentPhone, email: parentEmail },
  };
}

function getDetailLabel(role, key) {
  return role === 'parent' ? `parent ${CONTACT_LABELS[key]}` : CONTACT_LABELS[key];
}

/** Names the detail of the `role`'s `details` by which `person` was matched. */
function describeMatch(person, role, details) {
  const key = details.phone && details.phone === person.phone ? 'phone' : 'email';
  return `The ${getDetailLabel(role, key)} belongs to ${person.name}`;
}

/**
 * The writes that a roster needs, worked out in memory. Each entry sees the effect of the entries
 * before it, so a student can appear on several rows and siblings share one parent.
 */
export class RosterPlan {
  newPeople = new Set();
  updatedPeople = new Set();
  links = [];
  enrollments = [];

  #batchIndex;
  #institute;
  #peopleByContact = new Map();
  #childrenByKey = new Map();

  constructor(knownPeople, batchIndex, institute) {
    this.#batchIndex = batchIndex;
    this.#institute = institute;
    for (const person of knownPeople) this.#indexPerson(person);
  }

  /** Returns the entry's `outcome`, `changes` and `notes`. A RowRefusal leaves the plan unchanged. */
  addEntry(entry) {
    const { studentDetails, parentDetails } = splitEntry(entry);
    if (!hasContact(studentDetails) && !hasContact(parentDetails)) {
      throw new RowRefusal(
        'Give a phone number or an e-mail address, the student’s or a parent’s.',
      );
    }
    const batch = entry.batchName && resolveBatch(this.#batchIndex, entry.batchName);
    const knownParent = hasContact(parentDetails) && this.#findParent(parentDetails);
    const knownStudent = this.#findStudent(studentDetails, knownParent);

    const result = { outcome: knownStudent ? 'matched' : 'created', changes: [], notes: [] };
    const student = knownStudent ?? this.#createPerson('student', studentDetails);
    if (normalizeName(student.name) !== normalizeName(studentDetails.name)) {
      result.notes.push(`Keeps the name ${student.name}.`);
    }
    this.#planContacts(student, studentDetails, result);
    if (batch) this.#planEnrollment(student, batch, result);
    if (hasContact(parentDetails)) this.#planParent(student, knownParent, parentDetails, result);
    else if (parentDetails.name)
      result.notes.push('No parent is linked without a parent phone or e-mail.');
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

  /** The one account that `details` and `otherMatches` point to, or undefined. */
  #findAccount(role, details, otherMatches = []) {
    const matches = [details.phone, details.email].map((contact) =>
      this.#peopleByContact.get(contact),
    );
    const [person, otherPerson] = new Set([...matches, ...otherMatches].filter(Boolean));
    if (otherPerson) {
      throw new RowRefusal(
        `These details match two accounts: ${person.name} and ${otherPerson.name}.`,
      );
    }
    if (person && person.role !== role) {
      throw new RowRefusal(`${describeMatch(person, role, details)}, who is not a ${role}.`);
    }
    if (person?.suspendedAt) throw new RowRefusal(`The account of ${person.name} is suspended.`);
    return person;
  }

  #findParent(details) {
    const parent = this.#findAccount('parent', details);
    if (!parent && !details.name) {
      throw new RowRefusal('Give the parent name that goes with this parent phone.');
    }
    return parent;
  }

  #findStudent(details, parent) {
    const namesakes = parent ? this.#childrenByKey.get(getChildKey(parent.id, details.name)) : [];
    const student = this.#findAccount('student', details, namesakes);
    if (student && !areNamesCompatible(student.name, details.name)) {
      throw new RowRefusal(
        `${describeMatch(student, 'student', details)}. Correct the name, or for a sibling leave it out and give a parent phone.`,
      );
    }
    return student;
  }

  /** A missing phone number or e-mail address is filled in. An existing one is never overwritten. */
  #planContacts(person, details, { changes, notes }) {
    for (const key of Object.keys(CONTACT_LABELS)) {
      if (!details[key] || details[key] === person[key]) continue;
      const label = getDetailLabel(person.role, key);
      if (person[key]) {
        notes.push(`Keeps the ${label} ${person[key]}.`);
        continue;
      }
      person[key] = details[key];
      this.#peopleByContact.set(details[key], person);
      if (!this.newPeople.has(person)) this.updatedPeople.add(person);
      changes.push(`New ${label}`);
    }
    if (!hasSignInAddress(person, this.#institute)) {
      const missingDetail = this.#institute.hasPhoneSignIn ? 'a phone or e-mail' : 'an e-mail';
      notes.push(`${person.name} cannot sign in without ${missingDetail} of their own.`);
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

  #planParent(student, knownParent, details, result) {
    const parent = knownParent ?? this.#createPerson('parent', details);
    if (!student.parentIds.includes(parent.id)) {
      student.parentIds.push(parent.id);
      this.links.push({ parentId: parent.id, studentId: student.id });
      result.changes.push(knownParent ? `Linked to ${parent.name}` : `New parent ${parent.name}`);
    }
    // A mistyped number must not add this row's address to another family's account.
    if (details.name && !areNamesCompatible(parent.name, details.name)) {
      result.notes.push(
        `${describeMatch(parent, 'parent', details)}, not ${details.name}. Check it.`,
      );
      return;
    }
    this.#planContacts(parent, details, result);
  }
}
