<?xml version="1.0" encoding="utf-8"?>
<resources>
    <color name="accent">#6DB3FF</color>
    <color name="background">#111022</color>
</resources>
