<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#1668CF</color>
    <color name="background">#F6F5FB</color>
</resources>
