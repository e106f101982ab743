import { PHOTO_JPEG_QUALITY, PHOTO_LONG_EDGE_PX } from '@domain';

const CAR_COLORS = ['#b23a48', '#3d6cb9', '#d9dde3', '#3f7d5c', '#d19a32'];

function createSceneSvg(carColor: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 400 300" width="400" height="300">
    <linearGradient id="sky" x2="0" y2="1">
      <stop stop-color="#6f9fd0"/><stop offset="1" stop-color="#f0dcc0"/>
    </linearGradient>
    <rect width="400" height="170" fill="url(#sky)"/>
    <g fill="#3f6141">
      <circle cx="30" cy="105" r="48"/><circle cx="92" cy="122" r="34"/>
      <circle cx="322" cy="118" r="38"/><circle cx="384" cy="98" r="50"/>
    </g>
    <rect y="134" width="400" height="38" fill="#d8c8ad"/>
    <rect y="170" width="400" height="130" fill="#6d8355"/>
    <path d="M110 170h180l110 110v20H0v-20z" fill="#55585f"/>
    <ellipse cx="200" cy="250" rx="106" ry="12" opacity=".4"/>
    <path d="M116 215h30v38h-30zM254 215h30v38h-30z" fill="#17181c"/>
    <path d="M128 160l18-48q3-8 13-8h82q10 0 13 8l18 48z" fill="${carColor}"/>
    <path d="M141 155l14-41h90l14 41z" fill="#232c3b"/>
    <rect x="106" y="156" width="188" height="78" rx="20" fill="${carColor}"/>
    <rect x="162" y="178" width="76" height="20" rx="6" fill="#1d2027"/>
    <g fill="#fff6d6">
      <rect x="116" y="175" width="36" height="16" rx="7"/>
      <rect x="248" y="175" width="36" height="16" rx="7"/>
    </g>
    <rect x="172" y="206" width="56" height="18" rx="2" fill="#f4f4f0"/>
    <text x="200" y="219" font-family="sans-serif" font-size="11" font-weight="bold"
      text-anchor="middle">KLM-482</text>
    <path d="M346 236l18-190" stroke="#f4f4f0" stroke-width="7"/>
    <path d="M346 236l18-190" stroke="#cf3434" stroke-width="7" stroke-dasharray="20"/>
    <rect x="332" y="216" width="28" height="62" rx="4" fill="#e7b52f"/>
  </svg>`;
}

/** Returns the base64 JPEG of a car at the gate. `photoIndex` selects the colour of the car. */
export async function drawPhoto(photoIndex: number): Promise<string> {
  const image = new Image();
  const carColor = CAR_COLORS[photoIndex % CAR_COLORS.length] ?? 'gray';
  image.src = `data:image/svg+xml,${encodeURIComponent(createSceneSvg(carColor))}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = PHOTO_LONG_EDGE_PX;
  canvas.height = (PHOTO_LONG_EDGE_PX * 3) / 4;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return canvas.toDataURL('image/jpeg', PHOTO_JPEG_QUALITY).replace('data:image/jpeg;base64,', '');
}
