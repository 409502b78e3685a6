// Words for work, in the singular or the base form. Inflections and "re-" are derived.
import { createWordSet } from '@/domain/parser/phrase';

/** Verbs that mean work wherever they start a description. */
export const WORK_VERBS = createWordSet(`
  adjust aerate align apply assemble assess attach bleed build bury calibrate carry change clean
  clear configure connect consult convert create deliver demo demolish deodorize descale design
  dethatch develop diagnose dig disassemble disconnect disinfect dismantle dispose edit evacuate
  excavate extend fabricate fasten fertilize fix hang haul inspect instal install insulate lay locate
  lubricate migrate move mow organize pave pour powerwash prep prepare pressurewash proofread prune
  rake refurbish remodel remove renovate repair replace restore resurface revise rotate sanitize
  scrape scrub secure sharpen shovel straighten swap sweep teach thaw tidy tighten tow trace
  transcribe translate transplant troubleshoot tutor unblock unclog unload unlock unpack update
  upgrade weld winterize wipe write
`);

/** Verbs that also name or describe goods: "paint the door", but "paint" and "paint rollers". */
export const NOUN_VERBS = createWordSet(`
  balance blow buff caulk check chip coach cut detail dust edge fill film finish fit flush frame
  glaze grade grind grout hook jet key level load mount mop mulch pack patch paint photograph plant
  plaster plow point polish prime pull roof run sand seal seed service set shampoo shoot sister skim
  snake spray spread stain steam strip tape tear test texture tile touch treat trench trim tune
  vacuum walk wash waterproof wax weed wire work wrap
`);

export const IRREGULAR_PAST_VERBS = createWordSet(
  'bled blew built dug hung laid made put ran shot swept taught tore wrote',
);

export const LABOR_NOUNS = createWordSet('labor labour manpower overtime workmanship time helper');

/** Make a line a service even when it is billed by time. */
export const RENTAL_NOUNS = createWordSet(`
  rental rent rented hire storage dumpster skip excavator bobcat trencher scaffold scaffolding crane
  trailer
`);

/** Charges beside the work itself. */
export const FEE_NOUNS = createWordSet(`
  fee charge surcharge permit delivery freight shipping postage mileage travel trip toll parking
  disposal dump landfill truck van call callout minimum retainer subscription tip admin rush
`);

/** Work named by a noun. A two-word term is joined with an underscore. */
export const SERVICE_NOUNS = createWordSet(`
  visit emergency diagnostic diag diagnosis analysis removal assembly disassembly maintenance
  cleanup cleanout setup tuneup touchup hookup pickup pick_up checkup tearoff tearout haulaway
  lockout roughin startup changeout moveout overhaul turnover job project package plan session
  lesson class workshop meeting review audit report survey research strategy support training
  management treatment replacement adjustment alignment assessment development logo website site
  homepage page blog_post media_post article copy newsletter brochure flyer index draft mockup concept graphic
  video photo photography headshot portrait image massage haircut laundry recovery backup warranty
  skim_coat seal_coat sealcoat estimate assistance jump_start lube
`);

/** Endings of nouns that name an activity: "inspection", "bookkeeping". */
export const ACTIVITY_SUFFIXES = ['ing', 'tion', 'sion'];

/** After one of these, a bare surface is more of the same work: "deep clean $240, oven $30". */
export const TREATMENT_VERBS = createWordSet(`
  clean wash powerwash pressurewash scrub shampoo detail paint stain spray finish seal mow prune
`);
