/** Equipment without a temperature log. It is never stored: only its `taskKeys` are added. */
export const APPLIANCES = [
  {
    presetKey: 'doner_grill',
    name: { en: 'Doner kebab grill', tr: 'Döner ocağı' },
    taskKeys: ['doner_grill', 'doner_burners'],
  },
  {
    presetKey: 'grill',
    name: { en: 'Grill or griddle', tr: 'Izgara veya pleyt' },
    taskKeys: ['grill'],
  },
  {
    presetKey: 'fryer',
    name: { en: 'Deep fat fryer', tr: 'Fritöz' },
    taskKeys: ['fryer_filtering', 'fryer_boil_out'],
  },
  {
    presetKey: 'chip_range',
    name: { en: 'Chip range', tr: 'Balık ve patates kızartma ünitesi' },
    taskKeys: ['chip_range', 'chip_range_traps', 'ductwork'],
  },
  {
    presetKey: 'potato_peeler',
    name: { en: 'Potato peeler and chipper', tr: 'Patates soyma ve dilimleme makinesi' },
    taskKeys: ['potato_peeler'],
  },
  {
    presetKey: 'pizza_oven',
    name: { en: 'Pizza oven', tr: 'Pizza fırını' },
    taskKeys: ['pizza_oven'],
  },
  {
    presetKey: 'dough_mixer',
    name: { en: 'Dough mixer', tr: 'Hamur yoğurma makinesi' },
    taskKeys: ['dough_mixer'],
  },
  {
    presetKey: 'oven',
    name: { en: 'Oven or combi oven', tr: 'Fırın veya kombi fırın' },
    taskKeys: ['ovens'],
  },
  { presetKey: 'hob', name: { en: 'Hob', tr: 'Ocak' }, taskKeys: ['hobs'] },
  { presetKey: 'wok_range', name: { en: 'Wok range', tr: 'Wok ocağı' }, taskKeys: ['wok_range'] },
  { presetKey: 'tandoor', name: { en: 'Tandoor', tr: 'Tandır' }, taskKeys: ['tandoor'] },
  {
    presetKey: 'rice_cooker',
    name: { en: 'Rice cooker', tr: 'Pilav pişirme makinesi' },
    taskKeys: ['rice_cooker'],
  },
  {
    presetKey: 'microwave',
    name: { en: 'Microwave', tr: 'Mikrodalga fırın' },
    taskKeys: ['microwave'],
  },
  {
    presetKey: 'panini_grill',
    name: { en: 'Panini grill', tr: 'Tost makinesi' },
    taskKeys: ['panini_grill'],
  },
  { presetKey: 'slicer', name: { en: 'Slicer', tr: 'Dilimleme makinesi' }, taskKeys: ['slicer'] },
  {
    presetKey: 'blender',
    name: { en: 'Blender or food processor', tr: 'Blender veya mutfak robotu' },
    taskKeys: ['blender'],
  },
  {
    presetKey: 'coffee_machine',
    name: { en: 'Espresso coffee machine', tr: 'Espresso kahve makinesi' },
    taskKeys: ['steam_wand', 'coffee_backflush', 'portafilters'],
  },
  {
    presetKey: 'coffee_grinder',
    name: { en: 'Coffee grinder', tr: 'Kahve değirmeni' },
    taskKeys: ['coffee_grinder'],
  },
  {
    presetKey: 'water_boiler',
    name: { en: 'Water boiler or tea urn', tr: 'Su ısıtıcısı veya çay kazanı' },
    taskKeys: ['water_boiler_descale'],
  },
  {
    presetKey: 'ice_machine',
    name: { en: 'Ice machine', tr: 'Buz makinesi' },
    taskKeys: ['ice_machine', 'ice_machine_descale'],
  },
  {
    presetKey: 'ice_cream_machine',
    name: { en: 'Ice cream or shake machine', tr: 'Dondurma veya milkshake makinesi' },
    taskKeys: ['ice_cream_nozzles', 'ice_cream_machine'],
  },
  {
    presetKey: 'drinks_dispenser',
    name: { en: 'Drinks dispenser', tr: 'İçecek makinesi' },
    taskKeys: ['drinks_nozzles'],
  },
  {
    presetKey: 'dishwasher',
    name: { en: 'Dishwasher', tr: 'Bulaşık makinesi' },
    taskKeys: ['dishwasher_filter', 'dishwasher_descale'],
  },
  {
    presetKey: 'extractor',
    name: { en: 'Extractor canopy', tr: 'Davlumbaz' },
    taskKeys: ['canopy_filters', 'extractor', 'ductwork'],
  },
  {
    presetKey: 'grease_trap',
    name: { en: 'Grease trap', tr: 'Yağ tutucu' },
    taskKeys: ['grease_trap'],
  },
  {
    presetKey: 'fly_killer',
    name: { en: 'Electric fly killer', tr: 'Elektrikli sinek tutucu' },
    taskKeys: ['fly_killer'],
  },
  {
    presetKey: 'water_tank',
    name: { en: 'Water tank', tr: 'Su deposu' },
    taskKeys: ['fresh_water', 'waste_water', 'water_tank'],
  },
  { presetKey: 'generator', name: { en: 'Generator', tr: 'Jeneratör' }, taskKeys: ['generator'] },
  {
    presetKey: 'serving_hatch',
    name: { en: 'Serving hatch and awning', tr: 'Servis penceresi ve tente' },
    taskKeys: ['counter', 'serving_hatch'],
  },
];
