import { DEGREE } from '@/lib/domain/sun/angle';
import { LOGO_COLORS } from '@/lib/theme/palette';

const CANVAS_SIZE = 1024;
const CENTER = CANVAS_SIZE / 2;
const STROKE_WIDTH = 44;
const HORIZON_Y = 650;
const PATH_RADIUS = 300;
const SUN_RADIUS = 112;
const SUN_GAP = 30;
/** Off the vertical axis: a disc centered above an arc reads as a head and shoulders. */
const SUN_DEGREES = 122;
const RAY_OFFSET_DEGREES = [-72, -36, 0, 36, 72];

interface Point {
  x: number;
  y: number;
}

export interface LogoOptions {
  /** 1 is the size of the mark in the app icon. */
  markScale: number;
  background: 'square' | 'rounded' | 'none';
  /** White on transparent, for icons that Android tints. */
  isMonochrome?: boolean;
}

/** `degrees` runs clockwise from the left, as the sun does. */
function getPointOnCircle(center: Point, radius: number, degrees: number): Point {
  const radians = degrees * DEGREE;
  return { x: center.x - radius * Math.cos(radians), y: center.y - radius * Math.sin(radians) };
}

function drawRay(sun: Point, degrees: number): string {
  const start = getPointOnCircle(sun, SUN_RADIUS + 50, degrees);
  const end = getPointOnCircle(sun, SUN_RADIUS + 88, degrees);
  return `<path d="M${start.x} ${start.y}L${end.x} ${end.y}" stroke-width="36"/>`;
}

function drawHorizontalLine({ x, y }: Point, length: number, color: string): string {
  return `<path d="M${x - length / 2} ${y}h${length}" stroke="${color}"/>`;
}

function drawMark(isMonochrome: boolean): string {
  const { gold, paper, highlight } = isMonochrome ? { gold: 'white', paper: 'white', highlight: 'none' } : LOGO_COLORS;
  const sun = getPointOnCircle({ x: CENTER, y: HORIZON_Y }, PATH_RADIUS, SUN_DEGREES);
  const skyRadius = PATH_RADIUS + STROKE_WIDTH / 2;
  return `
    <mask id="sun-gap" maskUnits="userSpaceOnUse">
      <rect width="100%" height="100%" fill="white"/>
      <circle cx="${sun.x}" cy="${sun.y}" r="${SUN_RADIUS + SUN_GAP}" fill="black"/>
    </mask>
    <g fill="none" stroke="${gold}" stroke-width="${STROKE_WIDTH}" stroke-linecap="round">
      <g mask="url(#sun-gap)" stroke-linecap="butt">
        <path d="M${CENTER - skyRadius} ${HORIZON_Y}a${skyRadius} ${skyRadius} 0 0 1 ${2 * skyRadius} 0Z"
          fill="${highlight}" stroke="none"/>
        <path d="M${CENTER - PATH_RADIUS} ${HORIZON_Y}A${PATH_RADIUS} ${PATH_RADIUS} 0 0 1 ${sun.x} ${sun.y}"/>
      </g>
      <circle cx="${sun.x}" cy="${sun.y}" r="${SUN_RADIUS}" fill="${gold}" stroke="none"/>
      ${RAY_OFFSET_DEGREES.map((offset) => drawRay(sun, SUN_DEGREES + offset)).join('')}
      ${drawHorizontalLine({ x: CENTER, y: HORIZON_Y }, 720, paper)}
      ${drawHorizontalLine({ x: sun.x, y: HORIZON_Y + 84 }, 190, gold)}
      ${drawHorizontalLine({ x: sun.x, y: HORIZON_Y + 164 }, 70, gold)}
      ${drawHorizontalLine({ x: 380, y: HORIZON_Y + 84 }, 230, highlight)}
      ${drawHorizontalLine({ x: 470, y: HORIZON_Y + 164 }, 170, highlight)}
    </g>`;
}

export function createLogoSvg({ markScale, background, isMonochrome = false }: LogoOptions): string {
  const cornerRadius = background === 'rounded' ? 230 : 0;
  const backgroundColor = background === 'none' ? 'none' : LOGO_COLORS.background;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 ${CANVAS_SIZE} ${CANVAS_SIZE}">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${backgroundColor}"/>
    <g transform="translate(${CENTER} ${CENTER}) scale(${markScale}) translate(${-CENTER} ${-CENTER})">
      ${drawMark(isMonochrome)}
    </g>
  </svg>`;
}
