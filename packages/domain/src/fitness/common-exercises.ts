import type { ExerciseKind } from './entities.ts';

/** An exercise's id derives from its name here, so a released name must not change. */
// prettier-ignore
export const COMMON_EXERCISE_NAMES: Readonly<Record<ExerciseKind, readonly string[]>> = {
  strength: [
    'Ab Wheel Rollout', 'Arnold Press', 'Assisted Dip', 'Assisted Pull-Up', 'Back Extension', 'Barbell Curl',
    'Barbell Row', 'Barbell Shrug', 'Bench Dip', 'Bench Press', 'Bicycle Crunch', 'Box Jump', 'Box Squat',
    'Bulgarian Split Squat', 'Burpee', 'Cable Crossover', 'Cable Crunch', 'Cable Curl', 'Cable Kickback',
    'Cable Lateral Raise', 'Cable Pull-Through', 'Cable Woodchop', 'Chest-Supported Row', 'Chin-Up',
    'Clean and Jerk', 'Close-Grip Bench Press', 'Concentration Curl', 'Crunch', 'Dead Bug', 'Deadlift',
    'Decline Bench Press', 'Diamond Push-Up', 'Dip', 'Dumbbell Bench Press', 'Dumbbell Biceps Curl',
    'Dumbbell Fly', 'Dumbbell Pullover', 'Dumbbell Romanian Deadlift', 'Dumbbell Row',
    'Dumbbell Shoulder Press', 'Dumbbell Shrug', 'EZ-Bar Curl', 'Face Pull', 'Floor Press', 'Front Raise',
    'Front Squat', 'Glute Bridge', 'Glute-Ham Raise', 'Goblet Squat', 'Good Morning', 'Hack Squat',
    'Hammer Curl', 'Handstand Push-Up', 'Hang Clean', 'Hanging Knee Raise', 'Hanging Leg Raise',
    'Hip Abduction', 'Hip Adduction', 'Hip Thrust', 'Incline Bench Press', 'Incline Dumbbell Curl',
    'Incline Dumbbell Press', 'Inverted Row', 'Jump Squat', 'Kettlebell Swing', 'Landmine Press',
    'Lat Pulldown', 'Lateral Raise', 'Leg Extension', 'Leg Press', 'Lunge', 'Lying Leg Curl',
    'Lying Leg Raise', 'Machine Chest Press', 'Machine Row', 'Machine Shoulder Press', 'Muscle-Up',
    'Nordic Curl', 'Overhead Press', 'Overhead Squat', 'Overhead Triceps Extension', 'Pallof Press',
    'Pec Deck', 'Pendlay Row', 'Pistol Squat', 'Power Clean', 'Preacher Curl', 'Pull-Up', 'Push Press',
    'Push-Up', 'Rack Pull', 'Rear Delt Fly', 'Reverse Curl', 'Reverse Lunge', 'Romanian Deadlift',
    'Russian Twist', 'Seated Cable Row', 'Seated Calf Raise', 'Seated Leg Curl', 'Single-Leg Deadlift',
    'Sit-Up', 'Skull Crusher', 'Smith Machine Squat', 'Snatch', 'Squat', 'Standing Calf Raise', 'Step-Up',
    'Straight-Arm Pulldown', 'Sumo Deadlift', 'T-Bar Row', 'Thruster', 'Trap Bar Deadlift',
    'Triceps Kickback', 'Triceps Pushdown', 'Turkish Get-Up', 'Upright Row', 'Walking Lunge', 'Wrist Curl',
  ],
  cardio: [
    'Air Bike', 'Cross-Country Skiing', 'Cycling', 'Elliptical', 'Exercise Bike', 'Hiking', 'Jump Rope',
    'Kayaking', 'Rowing Machine', 'Running', 'Skating', 'Ski Machine', 'Stair Climber', 'Swimming',
    'Trail Running', 'Treadmill', 'Walking',
  ],
  other: [
    'Badminton', 'Basketball', 'Battle Ropes', 'Boxing', 'Climbing', 'Dancing', 'Dead Hang', "Farmer's Carry",
    'Football', 'HIIT', 'Martial Arts', 'Pilates', 'Plank', 'Side Plank', 'Sled Push', 'Stretching', 'Tennis',
    'Wall Sit', 'Yoga',
  ],
};
