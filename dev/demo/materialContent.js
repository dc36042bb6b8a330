/** A note, and the questions of a problem set, for each course of the demo institute. */
export const MATERIAL_CONTENT = {
  Physics: {
    noteTitle: 'Rolling without slipping',
    noteBody: String.raw`A wheel rolls without slipping when its point of contact is **at rest**, so $v = \omega R$.

## Energy of a rolling body

$$K = \frac{1}{2}mv^2 + \frac{1}{2}I\omega^2$$

> On a slope, $a = \dfrac{g\sin\theta}{1 + I/mR^2}$. The body with the smallest $I/mR^2$ wins the race.

| Body | Inertia |
| --- | --- |
| Ring | $mR^2$ |
| Disc | $\frac{1}{2}mR^2$ |
| Solid sphere | $\frac{2}{5}mR^2$ |

## How to solve a problem

1. Draw the forces, *including friction*.
2. Write $\vec{F} = m\vec{a}$ and $\tau = I\alpha$.
3. Join them with $a = \alpha R$.`,
    problems: [
      'A car starts from rest and covers 100 m in 5 s. Find its acceleration.',
      'A 2 kg block slides down a smooth 30° slope. Find its speed after 4 m.',
      'A ball is thrown at 20 m/s at 45°. How far away does it land?',
      'A disc of radius 0.2 m rolls at 3 m/s. Find its angular speed.',
      'A spring of stiffness 200 N/m is stretched by 5 cm. Find its energy.',
    ],
  },
  Chemistry: {
    noteTitle: 'Le Chatelier’s principle',
    noteBody: String.raw`A system at equilibrium shifts to **oppose** any change made to it.

$$\ce{N2 + 3H2 <=> 2NH3}$$

- More $\ce{N2}$ or a higher pressure gives more ammonia.
- A higher temperature gives less, because $\Delta H < 0$.
- A catalyst changes *neither* side.

> Only temperature changes $K_c$.`,
    problems: [
      'How many moles are there in 49 g of sulphuric acid?',
      'Find the pH of a 0.001 M solution of hydrochloric acid.',
      'Write the electronic configuration of chromium.',
      'Why is a water molecule bent, while carbon dioxide is linear?',
    ],
  },
  'Foundation Mathematics': {
    noteTitle: 'Area of a triangle',
    noteBody: String.raw`With sides $a$, $b$ and $c$, first find $s = \frac{a+b+c}{2}$.

$$A = \sqrt{s(s-a)(s-b)(s-c)}$$

> इसे हीरोन का सूत्र कहते हैं। It needs **no height**.`,
    problems: [
      'Write 0.363636... as a fraction in its lowest terms.',
      'Factorise x² - 7x + 12.',
      'Solve 2x + 3y = 12 and x - y = 1.',
      'A triangle has sides of 13, 14 and 15 cm. Find its area.',
    ],
  },
};

export const SLOPE_DIAGRAM_SVG = `
  <svg xmlns="http://www.w3.org/2000/svg" width="900" height="600">
    <rect width="900" height="600" fill="white"/>
    <g fill="none" stroke-width="7" stroke-linecap="round" stroke-linejoin="round">
      <path d="M90 520H810L90 190Z" fill="cornsilk" stroke="darkslategray"/>
      <circle cx="400" cy="233" r="86" stroke="teal"/>
      <path d="M400 233V440m-16-26 16 26 16-26M400 233l70-153m-26 17 26-17 4 30M363 313l-135-62m17 26-17-26 30-4" stroke="firebrick"/>
    </g>
  </svg>`;
