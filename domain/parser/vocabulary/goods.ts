// Nouns in the singular. A two-word term is joined with an underscore. An unlisted noun is read as
// a material, so these tables matter where a word could be taken for work, a size or a name.
import { createWordSet } from '@/domain/parser/phrase';

/** Name all the goods of a job at once. */
export const GENERIC_GOODS = createWordSet(
  'part material supplies hardware consumable sundry chemical product goods',
);

/** Bought by measure, so "20 ft pipe" is a quantity. */
export const BULK_GOODS = createWordSet(`
  410a acid acrylic adhesive antifreeze asphalt backing bedding bleach cable casing cat5 cat6 caulk
  caulking cement chlorine cladding cleaner coating compost compound concrete conduit coolant coping
  copper crusher_run decking degreaser detergent dirt disinfectant drip_edge ducting dye edging
  emulsion enamel epoxy fabric felt fencing fertilizer filler flashing floor_finish fluid foam food
  freon fuel gas glue granite gravel grout hardwood herbicide insulation killer lacquer laminate
  lime lining loam lotion lubricant lumber marble mastic matting melt membrane mix molding mortar
  moulding mud mulch netting oil oxide padding paint paneling paper paste pesticide pex pipe piping
  planking plaster plastic plywood polyurethane porcelain powder primed_mdf primed_pine primed_trim
  primer putty pvc quartz r134a r22 r410a rebar refrigerant remover repair_mortar resin rock romex
  salt sand sanded_grout sealant sealer seed sheathing sheeting sheetrock shelving silicone skirting
  slurry soap sod soil solder solution spackle spray stabilizer stain stone stone_dust straw tape
  thinner thinset topsoil treated_lumber treated_wood tubing turf underlayment varnish vinyl
  wainscoting water wax weather_stripping weatherstripping wire wood wrap
`);

/** Small goods that are used up and not worked on, so "mounting bracket" is not work. */
export const SUPPLIES = createWordSet(`
  adapter album anchor bag bait bead bearing belt bit blade blanket bolt book boot box bracket brush
  bushing cabinet_pull cap clamp clip cloth connector cord coupling cover cushion cylinder disc
  downspout drawer_pull elbow fastener filter fitting flange flapper fob fuse gasket grille hanger
  harness head hose install_kit joist junction kit latch liner nail nozzle nut oring pad pan paver
  picket plate plug pole print pull_chain rafter rebuild_kit register relay remote repair_kit ring
  roller sanding_screen sandpaper screw section shim spacer sponge spout sprayer spring stake
  station stopper strap string textbook tie trap tray treated_post valve vent wiper workbook
`);

/** Bought by the piece, so "50 gal heater" is a size. */
export const PIECE_GOODS = createWordSet(`
  ac alternator arm_assembly battery beam blower board boiler breaker bulb burner_assembly camera
  capacitor cartridge charger coil compressor condenser conditioner contactor deadbolt detector
  dimmer disconnect_box disconnect_switch dishwasher door_frame door_sweep doorbell drain_assembly
  dryer edge_trim element engine_mount equipment evaporator extension fan faucet fixture
  float_switch furnace garbage_disposal generator handle handler headlight_assembly heater hinge
  hood housing hub_assembly igniter ignition key key_copies knob ladder light line_set lock lock_set
  meter minisplit module motor motor_assembly motor_mount muffler new_disposal opener outlet panel
  plant post pressure_tank pump pump_assembly quick_disconnect radiator range receptacle rod rotor
  router run_cap run_capacitor seal sensor service_panel showerhead skylight softener spigot starter
  strip strut strut_assembly stud subpanel switch system tank tarp thermocouple thermostat tire
  transformer transmission tv tv_mount unit vacuum_breaker valve_assembly vanity wall_mount
  wash_motor washer
`);

/** Both sold and worked on. */
export const SURFACES = createWordSet(`
  baseboard bathtub blind brick bush cabinet carpet chair couch counter countertop door drain drywall
  fascia fence flooring fridge gate gutter hedge microwave mirror oven railing refrigerator rug
  screen shelf shingle shower shrub shutter siding sink sofa soffit stove tile toilet tree trim tub
  window desk dresser freezer furniture grass grill mattress piano safe table
`);

/** Only ever worked on. */
export const PLACES = createWordSet(`
  apartment attic backyard balcony basement bath bathroom bed bedroom ceiling chimney closet condo
  crack crawlspace deck den driveway entry entryway exterior floor foyer gap garage garden hall
  hallway hole home house interior kitchen landing lawn leak lobby mudroom office pantry patio pool
  porch pothole roof room shed sidewalk stair staircase stairwell step stump sunroom walkway wall
  yard
`);

/** Start a description, and so end a lower-case client name. */
export const MODIFIERS = createWordSet(`
  new old front back rear upstairs downstairs inside outside main master guest living dining full
  whole deep annual monthly weekly biweekly regular fall pressure power hot leaky broken brake snow
  leaf junk
`);
