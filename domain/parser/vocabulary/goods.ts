// Nouns in the singular. A two-word term is joined with an underscore. An unlisted noun is read as
// a material, so these tables matter where a word could be taken for work, a size or a name.
import { createWordSet } from '@/domain/parser/phrase';

/** Name all the goods of a job at once. */
export const GENERIC_GOODS = createWordSet(
  'part material supplies hardware consumable sundry chemical product goods',
);

/** Bought by measure, so "20 ft pipe" is a quantity. */
export const BULK_GOODS = createWordSet(`
  acid adhesive antifreeze asphalt cable caulk caulking cement chlorine cleaner coating compost
  compound concrete conduit coolant copper dirt enamel epoxy fabric fertilizer filler fluid foam
  freon fuel gas glue gravel grout insulation killer lacquer lumber membrane mix mortar mud mulch oil
  paint paper pex pipe plaster plastic plywood polyurethane primer putty pvc refrigerant remover
  rock romex salt sand sealant sealer seed silicone soap sod soil solder solution spackle stain stone
  tape thinner thinset topsoil underlayment water wax wire wood wrap
  casing decking drip_edge edging fencing flashing molding moulding netting padding piping sheathing
  sheeting tubing weatherstripping weather_stripping backing bedding cladding coping ducting lining
  matting paneling planking shelving skirting wainscoting stone_dust
`);

/** Small goods that are used up and not worked on, so "mounting bracket" is not work. */
export const SUPPLIES = createWordSet(`
  adapter anchor bag bearing blade blanket bolt box bracket brush bushing cap clamp clip cloth
  connector cord coupling cover disc elbow fastener filter fitting gasket hose kit liner nail nut pad
  oring plate plug ring roller sandpaper screw shim spacer sponge spring stake strap string tie trap
  tray valve
`);

/** Bought by the piece, so "50 gal heater" is a size. */
export const PIECE_GOODS = createWordSet(`
  ac alternator battery beam belt board boiler breaker bulb camera capacitor cartridge coil
  compressor condenser conditioner contactor deadbolt detector dimmer dishwasher dryer element
  equipment extension fan faucet fixture furnace generator handle handler heater hinge housing
  ignition igniter key knob ladder light lock motor opener outlet panel plant post pump radiator
  receptacle rod rotor router seal sensor softener starter strip stud switch system tank tarp
  thermostat tire transmission unit vanity washer
  garbage_disposal new_disposal edge_trim door_frame door_sweep lock_set wall_mount tv_mount motor_mount engine_mount
  hub_assembly strut_assembly motor_assembly valve_assembly pump_assembly drain_assembly
  burner_assembly arm_assembly headlight_assembly line_set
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
  apartment attic backyard basement bath bathroom bed bedroom ceiling chimney closet condo
  crawlspace deck den driveway entry entryway exterior floor foyer garage garden hall hallway home
  house interior kitchen lawn office patio pool porch roof room shed sidewalk stair staircase
  stairwell step stump walkway wall yard
`);

/** Start a description, and so end a lower-case client name. */
export const MODIFIERS = createWordSet(`
  new old front back rear upstairs downstairs inside outside main master guest living dining full
  whole deep annual monthly weekly biweekly regular fall pressure power hot leaky broken brake snow
  leaf junk
`);
