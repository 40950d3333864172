const SKY_COLORS = ['#8FC1EA', '#A9B8C9', '#6FA3D6'];

const GROUND = '<rect y="250" width="400" height="50" fill="#A8977E"/>';

const HOUSE = `${GROUND}
<rect x="60" y="150" width="280" height="105" fill="#E6DCCB"/>
<path d="M35 155 90 80h220l55 75z" fill="#5A6270"/>
<path d="M53 130h294M72 105h256" stroke="#484F5B" stroke-width="2"/>
<path d="M95 180h45v40H95zM255 180h45v40h-45z" fill="#6F93B3"/>
<rect x="180" y="185" width="36" height="70" fill="#7A5239"/>`;

const LADDER = `<path d="M312 262 292 128M336 262 316 128M296 150h23M299 172h24M302 194h24M306 216h23M309 238h24"
stroke="#D9DEE5" stroke-width="5" stroke-linecap="round"/>`;

const SCENES = [
  // Unprotected roof edge
  `${HOUSE}${LADDER}<path d="M150 112h52l-3 14h-54z" fill="#C9A66B"/>`,
  // Roof with a guardrail and an anchor
  `${HOUSE}<path d="M45 152v-38M122 152v-38M200 152v-38M278 152v-38M355 152v-38M45 115h310M45 134h310"
stroke="#F5B81C" stroke-width="5" stroke-linecap="round"/>
<circle cx="200" cy="73" r="7" fill="none" stroke="#D8402F" stroke-width="4"/>`,
  // Scaffold
  `${GROUND}<rect x="70" y="45" width="260" height="210" fill="#B5684C"/>
<path d="M110 70h45v40h-45zM245 70h45v40h-45zM110 150h45v40h-45zM245 150h45v40h-45z" fill="#CFE0EC"/>
<path d="M85 262V55M200 262V55M315 262V55M85 130l115 70 115-70M85 200l115-70 115 70M85 95h230"
fill="none" stroke="#3F4A59" stroke-width="4"/>
<path d="M75 128h250M75 202h250" stroke="#E2BE7E" stroke-width="8"/>`,
  // Electrical panel
  `<rect width="400" height="300" fill="#CBC6BC"/><rect y="262" width="400" height="38" fill="#8D8A84"/>
<path d="M170 0v55M230 0v55M200 230v35" stroke="#858D98" stroke-width="10"/>
<rect x="125" y="50" width="150" height="185" rx="6" fill="#6B7683"/>
<rect x="140" y="65" width="120" height="155" fill="#39424E"/>
<path d="M152 135h96M152 155h96M152 175h96M152 195h96" stroke="#C5CCD6" stroke-width="10" stroke-dasharray="42 12"/>
<path d="m200 76 23 40h-46z" fill="#F5B81C"/><path d="m202 89-7 13h9l-6 11" fill="none" stroke="#222" stroke-width="3"/>`,
  // Trench with a barrier
  `<rect y="150" width="400" height="150" fill="#B08E63"/><path d="M165 150h70l85 150H80z" fill="#5F452C"/>
<path d="M183 165h34l35 135H148z" fill="#43301E"/><path d="M270 152q55-70 130-15v15z" fill="#977349"/>
<path d="m45 235 18-62 18 62zM322 245l18-62 18 62z" fill="#F0692A"/>
<path d="M63 180q138 38 277 10" fill="none" stroke="#F5D21C" stroke-width="6"/>`,
  // Fire extinguisher beside an exit
  `<rect width="400" height="300" fill="#E4E1D8"/><rect y="262" width="400" height="38" fill="#9A9DA1"/>
<rect x="205" y="70" width="110" height="192" fill="#566B80"/><path d="M215 170h90" stroke="#D9DEE5" stroke-width="8"/>
<rect x="232" y="36" width="56" height="24" rx="3" fill="#1D8A57"/>
<rect x="105" y="130" width="42" height="95" rx="16" fill="#D2352B"/><rect x="105" y="165" width="42" height="28" fill="#F6F2E8"/>
<path d="M126 130v-16h22M122 118q-30 4-26 60" fill="none" stroke="#2A2E35" stroke-width="6" stroke-linecap="round"/>`,
];

/** Returns a drawn 4:3 jobsite picture as an SVG `data:` URI. Consecutive values of `index` give different scenes. */
export function createSamplePhotoUri(index: number): string {
  const variantIndex = Math.floor(index / SCENES.length);
  const skyColor = SKY_COLORS[variantIndex % SKY_COLORS.length];
  const transform = variantIndex % 2 === 0 ? 'scale(1)' : 'translate(400) scale(-1 1)';
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1600" height="1200" viewBox="0 0 400 300">
<linearGradient id="sky" x2="0" y2="1"><stop stop-color="${skyColor}"/><stop offset="1" stop-color="#EAF1F7"/></linearGradient>
<rect width="400" height="300" fill="url(#sky)"/><g transform="${transform}">${SCENES[index % SCENES.length]}</g></svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}
