const tex = String.raw;

/** Maps a topic to a function of a small integer `n`, which returns a numerical question. */
export const QUESTION_TEMPLATES = {
  Kinematics: (n) => ({
    text: `A cyclist starts from rest and accelerates at 2 m/s² for ${n} seconds. How far does she travel?`,
    value: n * n,
    unit: 'm',
    explanation: tex`From rest, $s = \frac{1}{2} a t^2$.`,
  }),
  'Laws of motion': (n) => ({
    text: `A ${n} kg block is held at rest on a smooth 30° slope by a force along the slope. Taking g as 10 m/s², how large is the force?`,
    value: 5 * n,
    unit: 'N',
    explanation: tex`It balances the weight's component along the slope, $mg \sin\theta$.`,
    hasPicture: true,
  }),
  'Work and energy': (n) => ({
    text: `A 4 kg trolley moving at ${n} m/s is brought to rest. How much work is done against its motion?`,
    value: 2 * n * n,
    unit: 'J',
    explanation: tex`The work equals the kinetic energy lost, $\frac{1}{2} m v^2$.`,
  }),
  'Rotational motion': (n) => ({
    text: tex`A flywheel has $I = 3\,\mathrm{kg\,m^2}$. What torque gives it an angular acceleration of ${n} rad/s²?`,
    value: 3 * n,
    unit: 'N m',
    explanation: tex`Use $\tau = I \alpha$.`,
  }),
  Waves: (n) => ({
    text: `A wave on a string has a frequency of 50 Hz and a wavelength of ${n} m. What is its speed?`,
    value: 50 * n,
    unit: 'm/s',
    explanation: tex`Use $v = f \lambda$.`,
  }),
  'Mole concept': (n) => ({
    text: `What is the mass of ${n} moles of water?`,
    value: 18 * n,
    unit: 'g',
    explanation: 'The molar mass of water is 18 g/mol.',
  }),
  'Atomic structure': (n) => ({
    text: `At most how many electrons fit in the shell with principal quantum number ${n}?`,
    value: 2 * n * n,
    explanation: tex`A shell holds up to $2n^2$ electrons.`,
  }),
  Bonding: (n) => ({
    text: `How many sigma bonds does an open-chain alkane with ${n} carbon atoms have?`,
    value: 3 * n + 1,
    explanation: `It has ${n - 1} C–C bonds and ${2 * n + 2} C–H bonds.`,
  }),
  'Chemical equilibrium': (n) => ({
    text: tex`For $A \rightleftharpoons 2B$, a mixture at equilibrium holds 1 M of A and ${n} M of B. What is $K_c$?`,
    value: n * n,
    explanation: tex`Here $K_c = \frac{[B]^2}{[A]}$.`,
  }),
  Redox: (n) => ({
    text: `How many moles of electrons reduce ${n} moles of permanganate in acid?`,
    value: 5 * n,
    explanation: 'Manganese goes from +7 to +2, so each ion takes five electrons.',
  }),
  'Number systems': (n) => ({
    text: `What is the cube root of ${n ** 3}?`,
    value: n,
    explanation: `${n} × ${n} × ${n} is ${n ** 3}.`,
  }),
  Polynomials: (n) => ({
    text: tex`What is the remainder when $x^2 + 3$ is divided by x − ${n}?`,
    value: n * n + 3,
    explanation: `By the remainder theorem, put x = ${n}.`,
  }),
  'Linear equations': (n) => ({
    text: `Three pens and a ₹20 notebook cost ₹${15 * n + 20}. What does one pen cost, in rupees?`,
    value: 5 * n,
    explanation: 'Subtract the notebook, then divide by three.',
  }),
  Triangles: (n) => ({
    text: `The legs of a right triangle are ${3 * n} cm and ${4 * n} cm. How long is the hypotenuse?`,
    value: 5 * n,
    unit: 'cm',
    explanation: tex`By Pythagoras, $c = \sqrt{a^2 + b^2}$.`,
  }),
  Circles: (n) => ({
    text: `An arc subtends ${5 * n}° at a point on the circle. What angle does it subtend at the centre?`,
    value: 10 * n,
    unit: 'degrees',
    explanation: 'The angle at the centre is twice the angle at the circumference.',
  }),
};

export const SLOPE_DIAGRAM_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="720" height="400" stroke-width="5" stroke="#16241F">
    <rect width="720" height="400" fill="white" stroke="none"/>
    <path d="M90 360 H640 V42 Z" fill="#E3F0EA"/>
    <path d="M200 360 A110 110 0 0 0 185 305" fill="none"/>
    <text x="212" y="340" font-family="sans-serif" font-size="34" stroke="none">30°</text>
    <g transform="rotate(-30 90 360)">
      <rect x="330" y="275" width="120" height="85" fill="#F0C978"/>
      <path d="M450 318 H570 m-22 -14 l22 14 l-22 14" fill="none"/>
    </g>
  </svg>`;
