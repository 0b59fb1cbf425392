export const ROADSIDE = `
# Warning lights
warning light, indicator light, telltale, tell tale, control light, warning indicator, warning symbol, warning telltale
dash light, dash symbol, light on dash, idiot light, exclamation mark, exclamation point => warning light
light => indicator
amber, yellow, orange
check engine, check engine light, malfunction indicator, malfunction indicator light, mil, engine warning light, service engine soon, engine management light, engine self diagnostic, emission control light, emission control warning, engine light, engine malfunction, eobd, injection system failure, emission control failure
check engine light => emission control system, onboard diagnostic
oil light, oil can light, oil pressure light, oil pressure warning, low oil pressure, oil warning light, engine oil pressure, insufficient oil pressure
battery light, charging system light, charging system warning, battery charge warning, battery warning light, alternator light, battery charge light, alternator failure, battery charging indicator, battery charging light, charge warning light, charging system failure
tire light, tire pressure light, low tire light, tire pressure warning, low tire pressure, under inflation warning, insufficient tire pressure
tpms, tire pressure monitor, tire pressure warning system, under inflation detection, tire pressure sensor, tire monitoring, deflation detection
tire light, horseshoe light => tpms
brake warning light, brake system warning, brake system light, low brake fluid, brake fluid warning
brake light on, brake light dash, red brake light => brake warning light
airbag light, airbag warning light, srs warning light, air bag warning light, airbag readiness, airbag failure, airbag indicator, airbag status, airbag fault
temperature light, thermometer light, coolant light, coolant temperature warning, high coolant temperature, coolant temperature too high, hot engine coolant, maximum coolant temperature
wrench light, spanner light, service light, maintenance light, service indicator, maintenance required, service reminder, maintenance reminder, service interval display, service due, maint reqd, service expired, service deadline
oil change light, oil life, oil change indicator, oil change reminder, oil change required, oil change due, oil service, oil deteriorated, oil degraded, exhausted engine oil
oil change light, reset oil light => service light, maintenance data, oil life
master warning, triangle light, general warning, central warning, generic failure, general failure
warning message, error message, display message, dash message
trouble code, fault code, error code, dtc, diagnostic code
obd, obd2, obdii, obd ii, onboard diagnostic, on board diagnostic, diagnostic port, data link connector, diagnostic connector, diagnostic socket
code reader, scanner, scan tool, trouble code => obd
battery light, battery symbol => battery charge, alternator, charging system
steering wheel light, steering light, steering wheel symbol => power steering warning, power steering failure, power steering light, power steering
key light, key symbol, padlock light, car with lock, security light => immobilizer, security indicator, key not detected
coil light, spring light, curly light => glow plug
snowflake, ice warning, frost warning, possible ice, risk of ice, icy road warning
turtle, tortoise => limited power, reduced power, power limitation

# A dead battery, or an engine that won't start
jump start, jumpstart, jumper cables, jump leads, booster cables, battery boost, slave battery, starting using another battery, external power supply, donor battery, starting with auxiliary battery, booster battery, assisted starting, jumper leads
jump, boost, jump box, jump pack => jump start
dead battery, flat battery, discharged battery, battery discharged, battery drained, weak battery, battery run down, battery run flat
jump start => battery discharged, emergency starting
dead battery => jump start
not start, no start, fails to start, not crank, not turn over, starting problem, hard to start, starting trouble, difficult to start, engine not starting, engine not cranking, fails to crank
just clicks, clicking when starting, cranks => not start, starter, clicking
push start, bump start, roll start, tow start, pop clutch
flooded engine, engine flooded
battery terminal, battery post, battery clamp
ground, earth
disconnect battery, battery disconnection, remove battery terminal, isolate battery

# Flat tires
flat tire, puncture, punctured tire, blowout, blow out, blown tire, deflated tire, burst tire
change tire, change wheel, tire changing, wheel change, replace wheel, fit spare, install spare, change flat, wheel replacement, changing flat tire
flat tire, got flat, have flat tire => change tire, jacking, tire repair kit
flat => puncture
nail in tire, screw in tire, slow leak, losing air => puncture, tire repair
spare tire, spare wheel, compact spare, temporary spare, space saver, emergency wheel, collapsible spare, stepney, mini spare
donut, doughnut => spare tire
tire repair kit, puncture repair kit, tire sealant, tire service kit, tire mobility, inflator kit, sealant kit, fix flat, breakdown kit, tire kit, quick repair kit, tire inflation kit, puncture kit
air pump, inflator, compressor
jack point, jacking point, jacking instructions, lift point, jack position, lifting point, jacking position, jacking location, jack up point
jack up, put jack, place jack, lift car => jack point, jacking, raising vehicle
tool kit, toolkit, tools, tool bag, tool box, vehicle tools, emergency equipment
lug nut, wheel nut, wheel bolt, lug bolt, lugnut, lug
lug wrench, tire iron, wheel brace, wheelbrace, wheel wrench, wheel nut wrench, box spanner
wheel lock, locking wheel nut, security bolt, anti theft bolt, anti theft wheel bolt, locking lug nut, security wheel bolt
hubcap, hub cap, wheel cover, wheel trim, center cap, wheel ornament
wrench, spanner
tire goo, tire slime, tire foam, tire plug => tire repair kit

# Overheating, recovery and accidents
overheat, over heat, running hot, engine hot, engine too hot, boil over
steam, smoke under hood, smoke from engine, steam under hood, steam from engine, needle in red, temperature gauge high => overheat, steam
tow truck, wrecker, flatbed, emergency towing, towing disabled vehicle, vehicle recovery, breakdown towing, towing vehicle, vehicle needs towed, transporting vehicle, towing broken down vehicle, towing service
get towed, tow car, tow truck, need towed, car towed => tow truck
tow hook, towing eye, tow eye, recovery hook, towing eyelet, towing lug, recovery point, towline anchorage, towing point, tow ring, tow loop
tow rope, tow strap, recovery strap, tow cable, tow chain, snatch strap
stuck in snow, stuck in mud, stuck in sand, bogged, stuck in ditch, get unstuck, freeing stuck vehicle, vehicle becomes stuck, rocking vehicle, stuck vehicle, stuck in ice
breakdown, broken down, stranded => breakdown, roadside assistance, emergency
roadside assistance, breakdown service, roadside service, breakdown cover
accident, crash, collision, wreck
fender bender, rear ended => accident
sos, emergency call, ecall, e call, 911, emergency assistance, help call
fuel cutoff, fuel shutoff, fuel shut off, fuel cut off, inertia switch, fuel pump shut off, fuel lock, fuel supply cut
not start after accident => fuel cutoff, accident response, post crash
warning triangle, hazard triangle, emergency triangle, reflective triangle, safety triangle
first aid, medical kit
safety vest, high visibility vest, reflective vest, hi vis
extinguisher, fire extinguisher
brakes fail, no brakes, not stop, stuck accelerator, runaway => stopped in emergency, emergency stop, brake failure, emergency braking
sinking, submerged, trapped in water => submerged, rising water, flood
not open => not opened, emergency release, manual release, emergency opening, emergency unlocking, manually opening
not close => not closed, emergency closing, manually closing
not lock, not unlock => emergency locking, emergency unlocking, manual locking, not locked
after crash, after accident => event of accident, case of accident, accident occurs, post crash, post collision, accident response, fuel cutoff
car fire, on fire, burning smell => fire, burning smell
engine died driving, stalls while driving, engine quits => engine stalls, stall
`;
