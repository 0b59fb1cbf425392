export const DRIVING = `
# Starting and stopping
engine, motor
start car, start vehicle, start engine, starting procedure, start truck, start bike
push button start, start button, engine switch, start stop button, ignition switch, keyless ignition, keyless start, power button, ignition lock, ignition device, starter switch
accessory mode, acc mode, accessory position, ignition mode
radio with engine off, without starting engine => accessory mode
key stuck, key not come out => removing key, key release, key removal, ignition key lock
auto start stop, stop start, start stop, idle stop, idling stop, auto stop, automatic engine stop, istop, idle start stop, idle stop go, engine auto stop
engine shuts off at lights, engine shuts off at red light, engine shuts off at stop light, engine shuts off at stoplight, engine shuts off in traffic, engine turns off when stopped, engine stops at lights, engine stops at red light, engine stops at traffic light, shuts off at stop, cuts out at lights => auto start stop
break in, breaking in, running in, run in, bedding in
new engine, first 1000 miles, brand new, new car, new bike, first 1000 km, ride new, drive new => break in
block heater, engine heater, coolant heater
cold start, start in cold, start in winter => cold weather starting, cold weather, block heater, cold engine, choke
glow plug, wait to start, preheating, pre heater
idle, tickover, tick over
stall, cut out, conk out
limp mode, reduced power, loss of power, power loss, limp home, lack of power, poor pickup
sluggish, no power, not accelerate => loss of power
knock, ping, pinking, detonation
misfire, rough idle, runs rough, sputter, runs erratically
turn off car, turn off engine, stop engine, switching off engine, engine shutdown, shut down engine
warm up engine, engine warm up, let it idle, engine warming

# Gears and four-wheel drive
transmission, gearbox, transaxle
tranny, trans => transmission
shifter, shift lever, gear selector, gear lever, selector lever, gearshift, gear shift, gear stick, drive selector
stick shift, manual transmission, manual gearbox, manual transaxle
shift gears, change gear, gear change, gear shifting
paddle shifters, shift paddles, paddle, steering mounted paddles, shift buttons, steering wheel levers, gearshift paddles, steering wheel shift
shift manually, manual mode, manual shifting, tiptronic, autostick, selectshift, sequential shift, electronic range select, s mode, sequential mode
stuck in park, not shift out of park, not come out of park, shifter stuck, shifter not move, shift lever not shifted, shift lock, manual park release, shift interlock, selector lever release, park override, selector lever lock, gear lever release, gear lever unlocking, lever emergency release
neutral with dead battery, neutral without key => stuck in park, neutral hold, stay in neutral
backing up, back up => reverse
four wheel drive, 4wd, 4x4, 4 wheel drive
put in 4wd, put in four wheel drive, put in 4 wheel drive, engage 4wd => selecting four wheel drive, four wheel drive operation, shifting transfer case, 4wd
all wheel drive, awd, 4matic, quattro, xdrive, 4motion
4wd, 4x4, four wheel drive, 4 wheel drive => awd, transfer case
awd => 4wd
low range, 4l, 4 low, 4lo, 4wd low, four low, four wheel drive low
4h, 4 high, 4hi, 4wd high, four wheel drive high
2wd, two wheel drive, 2h, 4x2
diff lock, differential lock, locking differential, axle lock, axle locker, locker, e locker
diff, differential
sway bar, stabilizer bar, anti roll bar
drive mode, driving mode, drive select, mode selector, terrain mode, riding mode, driving profile, driving program, multi drive
eco mode, economy mode, econ, efficiency mode
tow haul, tow mode, towing mode
launch control, racing start, performance start
track day, race track, racetrack, race circuit, track use, circuit driving
air suspension, ride height, level control, leveling system, chassis height, suspension height
raise vehicle, lower vehicle, lower truck, raise truck => ride height
spoiler, rear wing
adaptive suspension, active suspension, adaptive damping, damper control, suspension management, variable damping, suspension mode
sport exhaust, exhaust mode, active exhaust, exhaust valve
louder exhaust, exhaust sound => sport exhaust
nose lift, front axle lift, front lift
coast, sailing, freewheel
kickdown, kick down
dual clutch, dct, dsg, pdk
automatic transmission, automatic gearbox => dual clutch, cvt
cvt, continuously variable
ground clearance, ride clearance, approach angle
sport mode, dynamic mode, power mode
snow mode, winter mode, slippery mode, all weather mode
amt, automated manual, automated gearbox, robotized gearbox
creep, crawl, inching
speed to shift, best gear => shift speeds, gear shift indicator, recommended speed
put in neutral, put in drive, put in reverse, put in park => selector lever positions, gear selection, shifter

# Brakes
parking brake, handbrake, hand brake, park brake, epb, electronic parking brake, electric park brake
emergency brake, e brake, ebrake => parking brake
abs, anti lock, antilock
pedal pulsing, pedal vibrates, brakes pulsate => abs, pulsation
auto hold, brake hold, hold function, autohold, vehicle hold
hill start assist, hill hold, hill holder, hill assist, drive off assist, hhc, hsa, hill launch
rolls back, rolling backwards, roll back on hill, start on hill => hill start assist, rolling backwards
hill descent, downhill assist, descent control, crawl control, hdc
downhill, going down hill => downhill, descent, engine braking
traction control, tcs, asr, trac, anti slip, wheel slip
stability control, esc, esp, vsc, dsc, psm, vdc, vsa, stabilitrak, advancetrac, stability management, stability program, stability programme
traction control => stability control
skid, sliding, fishtail, squiggly lines => skid, stability control, slip indicator
regenerative braking, regen, recuperation, energy recovery, one pedal
park on hill, parking on slope => parking brake, parking on hill, turn wheels curb
exhaust brake, engine brake, jake brake
ebd, brake force distribution, brakeforce distribution
brake assist, panic brake, emergency brake assist
brake lights flash, hazards come on braking, emergency stop signal, emergency brake light

# Driver assistance
cruise control, cruise, speed control, constant speed
hold speed, keep speed, maintain speed, steady speed => cruise control
adaptive cruise, radar cruise, acc, active cruise, smart cruise, intelligent cruise, distronic, dynamic cruise
following distance, gap setting, vehicle to vehicle distance, distance setting, inter vehicle distance, time gap, distance to car in front
speed limiter, speed limit warning, speed warning, speed alert, overspeed, speed alarm, speed buzzer, over speed
sign recognition, road sign, traffic sign, speed limit recognition, speed sign, speed limit display, tsr
lane departure, lane keep, lane assist, lanesense, lane centering, lane tracing, lda, lka, lane positioning, ldw, lane support
steering wheel tugs, steers itself, drift out of lane, cross line => lane departure
blind spot, bsm, blis, lane change assist, side assist, blind zone
light in side mirror, orange light mirror => blind spot
cross traffic, rcta, cross path, rear traffic alert
collision warning, pre collision, forward collision, automatic emergency braking, aeb, front assist, collision mitigation, active safety brake, autonomous braking, collision risk, automatic braking, collision avoidance, fcw, autonomous emergency brake, city brake
brakes by itself, slams on brakes, braked on its own => collision warning
parking sensors, park assist, parking aid, parksense, park distance, parking assist, parktronic, parkassist, parking sonar, pdc, park pilot, park sensors, reverse parking assist, parking distance warning, ultrasonic sensors
backup sensor, reverse sensor, beep when reversing, beep when parking, bumper sensor, proximity sensor => parking sensors
self park, parks itself, automatic parking, active park, parallel park, auto park
summon, remote parking, remote park assist, remote smart parking
backup camera, back up camera, rear view camera, reversing camera, rear camera, rearview camera, rear view monitor, parkview, parking camera
360 camera, surround view, birds eye, around view, panoramic view, 360 degree, top view, visiopark
guide lines, guidelines, grid lines, lines on camera
driver alert, drowsiness, fatigue, attention assist, driver attention, break recommendation
coffee cup, sleepy, drowsy => driver alert
night vision, night view, thermal imaging
autopilot, self driving, hands free driving, drive assist, highway assist, traffic jam assist, pilot assist
power steering, eps, steering assist, assisted steering, epas, power assisted steering
steering weight, steering effort, steering mode
steering lighter, steering heavier, steering firmer => steering weight, steering feel
steering heavy, steering stiff, hard to steer => power steering

# Fuel and charging
gas, gasoline => fuel, gasoline
refuel, fill up tank, get gas, pump gas, put gas in, fill tank, filling tank, add fuel, fueling
fuel door, fuel filler door, fuel flap, filler flap, fuel lid, fuel filler lid, tank flap, fuel filler flap, fuel cover
fuel cap, filler cap, tank cap, fuel filler cap, fuel fill cap, fuel tank cap
fuel cap => capless, fuel door
which side fuel, side gas tank => fuel door
fuel tank size, fuel tank capacity, fuel capacity, tank size, tank capacity, tank hold, big fuel tank, many gallons, many liters fuel, much fuel hold => fuel tank capacity, fuel capacity, tank capacity, fluid capacities, filling capacities
octane, ron, aki, fuel grade, fuel quality, fuel requirements, fuel type, recommended fuel, fuel recommendation
premium, regular gas, premium gas, unleaded, super unleaded, mid grade, kind fuel => octane, unleaded, premium
ethanol, e85, e15, e10, flex fuel, flexible fuel, gasohol, bioethanol
biodiesel, b20, b7
wrong fuel, misfuel, diesel in gas, gas in diesel, incorrect fuel
out of fuel, ran out fuel, run out fuel, empty tank, running out fuel, tank run dry
jerrycan, fuel container, fuel canister, portable container
jerry, funnel => fuel container, funnel
fuel additive, injector cleaner, fuel treatment, materials added to fuel
def, adblue, diesel exhaust fluid, urea, reducing agent, ad blue, scr, emissions additive
dpf, particulate filter, particle filter, soot filter, gpf, particulate trap
regen => regeneration
catalytic converter, catalyst, cat converter
emissions test, smog, smog check, inspection maintenance, emissions inspection, state inspection, inspection readiness
exhaust fumes, carbon monoxide, exhaust gas
high voltage battery, traction battery, hybrid battery, drive battery, ev battery, battery pack
charge port, charging port, charging inlet, charging socket, charging flap, charging connector
fast charging, rapid charging, dc charging, quick charge, supercharger, ccs, chademo
home charging, wallbox, wall box, level 2, level 1, ac charging, domestic socket, domestic charging
charge timer, scheduled charging, deferred charging, charging schedule, delayed charging, departure time
charging cable, charge cord, charging cord, evse
charger stuck, cable stuck, cable not unplug, cable not come out, charger not unplug, charger not release => emergency release, unlocking connector, manual release, disconnecting, cable release
cng, compressed natural gas, natural gas, methane
pump keeps clicking off, nozzle clicks off => nozzle shuts off, refuel
long to charge, charge time, charging time, charging duration
state of charge, soc, battery level, charge level, battery percentage
charge limit, target charge, charge to 80, maximum charge level
percent charge, full charge, charge to 100, much charge => charge limit
out of charge, out of range, battery empty, battery zero, battery ran out => running out of range, out of charge, fully discharged, completely discharged
phantom drain, vampire drain, lose charge, lose range parked => self discharge, discharge rate, battery care, standby consumption
more range, better range, extend range, save range, range anxiety => maximum range, maximize range, energy consumption
battery health, battery degradation, state of health, battery aging
public charger, charging station, charge point, public charging
vehicle to load, v2l, bidirectional charging, power export
pedestrian warning, acoustic vehicle alerting, avas, vehicle proximity notification, virtual engine sound, pedestrian alert
hum, whirr, spaceship sound => pedestrian warning
diesel by mistake, gasoline by mistake, fuel by mistake, accidentally diesel, accidentally gasoline => wrong fuel, fuel type

# Conditions and loads
drive through water, flood, flooded road, deep water, wading, fording, water crossing, standing water, river, creek, waterlogged, water logged
hydroplane, aquaplane
off road, offroad, off roading, trail driving, all terrain
snow driving, winter driving, slippery, icy roads, driving in snow, driving on snow, driving on ice, snowy roads, winter driving tips
tow, pull trailer, haul trailer
trailer, caravan
camper, horse box, boat trailer => trailer
towing capacity, tow rating, trailer weight, towing weight, towing limit, towed load, trailer load, maximum trailer, twr, towable weight, towable load, braked trailer
much tow, much pull, heavy trailer => towing capacity
hitch, tow bar, towbar, towing bracket, tow ball, towball, trailer coupling, towing device, receiver hitch
tongue weight, nose weight, tongue load, drawbar load, hitch weight, vertical coupling load, noseweight
trailer wiring, trailer plug, trailer connector, trailer socket, 7 pin, seven pin, 4 pin, four pin, 13 pin, trailer lights
brake controller, trailer brake, trailer gain
trailer sway, snaking, trailer stability, trailer stabilization
payload, load capacity, load limit, carrying capacity, cargo capacity, maximum load, capacity weight, weight limit, weight capacity
much carry, much weight, much haul => payload
gvwr, gross vehicle weight, gvw, maximum authorized mass, permissible gross weight
gcwr, gross combination weight, gross combined weight, gross train weight
gawr, axle weight, axle load
curb weight, unladen weight, empty weight, dry weight, vehicle weight, weight in running order
flat tow, dinghy tow, recreational towing, tow behind motorhome, tow behind rv, four down, four wheels down
snow plow, snowplow, snow plough
driving in rain, riding in rain, wet roads, rainy, monsoon, wet weather driving, wet conditions
driving at night, night driving, driving in dark
driving in fog, foggy weather, poor visibility
`;
