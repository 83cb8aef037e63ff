<h1>$center_name</h1>
<section>
  <p>Your invoices, rooms, calls and mail are in the Portico app.</p>
  <a class="button" href="portico://$deep_link">Open Portico</a>
  <p class="muted">Not on this phone yet? Ask reception where to install it.</p>
</section>
